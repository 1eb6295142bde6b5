import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';

import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';
import { ValueField } from './ValueField';

interface LinkFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  valueText: string;
  onPress(): void;
}

/** A field whose value is chosen on another screen. */
export function LinkField<Values extends FieldValues>({
  control,
  name,
  ...props
}: LinkFieldProps<Values>): ReactElement {
  const { fieldState } = useController({ control, name });
  return (
    <View>
      <ValueField
        {...props}
        icons={{ ios: 'chevron-right', android: 'menu-down' }}
        hasError={fieldState.invalid}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
