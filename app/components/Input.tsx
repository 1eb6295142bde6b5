import type { ReactElement, Ref } from 'react';
import type { TextInputProps } from 'react-native';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '@app/theme/useTheme';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An undecorated TextInput in the theme's type and colours. */
export function Input({ style, ...props }: InputProps): ReactElement {
  const { colors, colorScheme, typography } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionColor={colors.accentMuted}
      keyboardAppearance={colorScheme}
      style={[
        styles.input,
        { color: colors.text, fontSize: typography.body.fontSize },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
