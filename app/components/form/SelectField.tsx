import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';

import { useServices } from '@app/services/useServices';

import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';
import { ValueField } from './ValueField';

interface SelectFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  options: readonly { value: string | number | null; label: string }[];
}

/** A field whose value is chosen from the platform's pull-down menu. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: SelectFieldProps<Values>): ReactElement {
  const { Menu } = useServices().views;
  const { field, fieldState } = useController({ control, name });
  const valueText =
    options.find(option => option.value === field.value)?.label ?? '';
  const actions = options.map(option => ({
    id: String(option.value),
    label: option.label,
    isSelected: option.value === field.value,
    onSelect: () => field.onChange(option.value),
  }));

  return (
    <View>
      <Menu accessibilityLabel={`${label}, ${valueText}`} actions={actions}>
        <ValueField
          label={label}
          valueText={valueText}
          icons={{ ios: 'unfold-more-horizontal', android: 'menu-down' }}
          hasError={fieldState.invalid}
        />
      </Menu>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
