import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { FieldProps } from './Field';
import { Select } from './Select';

interface SelectFieldProps extends FieldProps {
  /** The path of a string in the enclosing FormProvider's values. */
  name: string;
  options: { value: string; label: string }[];
}

export function SelectField({
  name,
  ...props
}: SelectFieldProps): ReactElement {
  const { field } = useController({ name });
  return <Select {...props} value={field.value} onChange={field.onChange} />;
}
