import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';

import { useTheme } from '@app/theme/useTheme';

import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';
import { OutlinedInput } from './OutlinedInput';
import type { RowInputProps } from './RowInput';
import { RowInput } from './RowInput';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<
    RowInputProps,
    'value' | 'onChangeText' | 'onBlur' | 'inputRef' | 'hasError'
  >;

export function TextField<Values extends FieldValues>({
  control,
  name,
  isInline,
  isProminent,
  leading,
  ...props
}: TextFieldProps<Values>): ReactElement {
  const { isAndroid } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const inputProps = {
    ...props,
    value: String(field.value ?? ''),
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    inputRef: field.ref,
    hasError: fieldState.invalid,
  };

  const error = <FieldError message={fieldState.error?.message} />;

  return isAndroid ? (
    <View style={styles.row}>
      {leading}
      <View style={styles.input}>
        <OutlinedInput {...inputProps} />
        {error}
      </View>
    </View>
  ) : (
    <View>
      <RowInput
        {...inputProps}
        isInline={isInline}
        isProminent={isProminent}
        leading={leading}
      />
      {error}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { flex: 1 },
});
