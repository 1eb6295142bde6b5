import type { ReactElement, ReactNode } from 'react';
import type {
  TextInput as NativeTextInput,
  TextInputProps,
} from 'react-native';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useTheme } from '@app/theme/useTheme';
import { TYPE_STYLES } from '@data/design/tokens';

const VERTICAL_PADDING = 34;

export interface LabeledInputProps extends Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'enterKeyHint'
  | 'inputMode'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'submitBehavior'
> {
  label: string;
  accessibilityLabel?: string;
  value: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  inputRef?(input: NativeTextInput | null): void;
  hasError?: boolean;
  /** The lines that an empty multiline field shows. */
  minLineCount?: number;
  /** A control at the end of the field, at most 64 wide. */
  trailing?: ReactNode;
}

/** Material 3's outlined text field. */
export function OutlinedInput({
  label,
  accessibilityLabel = label,
  inputRef,
  hasError,
  minLineCount = 1,
  trailing,
  ...props
}: LabeledInputProps): ReactElement {
  const { typography, fontScale } = useTheme();
  const height =
    VERTICAL_PADDING + minLineCount * TYPE_STYLES.body.lineHeight * fontScale;
  return (
    <View>
      <TextInput
        {...props}
        ref={inputRef}
        mode="outlined"
        label={label}
        aria-label={accessibilityLabel}
        error={hasError}
        style={[
          { fontSize: typography.body.fontSize },
          !props.multiline && { height },
        ]}
        contentStyle={[
          Boolean(trailing) && styles.withTrailing,
          { minHeight: height },
        ]}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  withTrailing: { paddingRight: 72 },
  trailing: {
    position: 'absolute',
    top: 6,
    right: 4,
    bottom: 0,
    justifyContent: 'center',
  },
});
