import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Input } from '@app/components/Input';
import { Text } from '@app/components/Text';
import { useTheme } from '@app/theme/useTheme';
import { CODE_LENGTH } from '@data/account/CodeSignIn';
import { SPACING } from '@data/design/tokens';
import { toAsciiDigits } from '@data/values/toAsciiDigits';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** Draws one cell per digit under a single invisible input, so autofill and paste work. */
export function CodeInput({
  code,
  hasError,
  onChange,
}: CodeInputProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = hasError ? colors.danger : colors.outline;
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { backgroundColor: colors.surface, borderColor },
              index === code.length && [
                styles.activeCell,
                !hasError && { borderColor: colors.accent },
              ],
            ]}
          >
            {index === code.length ? (
              <View
                style={[styles.caret, { backgroundColor: colors.accent }]}
              />
            ) : (
              <Text variant="title">{code[index]}</Text>
            )}
          </View>
        ))}
      </View>
      <Input
        aria-label="Code"
        value={code}
        onChangeText={text =>
          onChange(toAsciiDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 14,
  },
  activeCell: { borderWidth: 2 },
  caret: { width: 2, height: 26, borderRadius: 1 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
});
