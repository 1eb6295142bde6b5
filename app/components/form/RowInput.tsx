import type { ReactElement, ReactNode } from 'react';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { Input } from '../Input';
import { Separator } from '../list/Separator';
import { Text } from '../Text';
import type { LabeledInputProps } from './OutlinedInput';

export interface RowInputProps extends LabeledInputProps {
  /** On iOS, puts the label before the text instead of above it. For short values. */
  isInline?: boolean;
  /** On iOS, sets the text in bold. For a form's main field. */
  isProminent?: boolean;
  leading?: ReactNode;
}

/** A text field as a row of an iOS inset group. A tap anywhere on the row focuses it. */
export function RowInput({
  label,
  accessibilityLabel = label,
  inputRef,
  hasError,
  minLineCount = 1,
  leading,
  trailing,
  isInline = false,
  isProminent = false,
  ...props
}: RowInputProps): ReactElement {
  const { isLargeText, typography } = useTheme();
  const input = useRef<TextInput | null>(null);
  const isStacked = !isInline || isLargeText;
  const labelColor = isStacked ? 'textSecondary' : 'text';

  return (
    <View style={styles.row}>
      <Separator />
      {leading}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => input.current?.focus()}
        style={[styles.field, !isStacked && styles.inlineField]}
      >
        <Text
          aria-hidden
          variant={isStacked ? 'caption' : 'body'}
          color={hasError ? 'danger' : labelColor}
        >
          {label}
        </Text>
        <Input
          {...props}
          ref={instance => {
            input.current = instance;
            inputRef?.(instance);
          }}
          aria-label={accessibilityLabel}
          scrollEnabled={false}
          style={[
            { minHeight: minLineCount * typography.body.lineHeight },
            isProminent && props.value !== '' && styles.prominentInput,
            !isStacked && styles.inlineInput,
          ]}
        />
      </Pressable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  field: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 48,
    paddingVertical: 10,
  },
  inlineField: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  prominentInput: { fontWeight: '600' },
  inlineInput: { flex: 1, textAlign: 'right' },
  trailing: { marginRight: -SPACING.md },
});
