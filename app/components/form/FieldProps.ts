import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues> {
  /** `unknown` admits a form whose resolver transforms its values. */
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
}
