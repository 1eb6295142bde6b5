import type { InputHTMLAttributes, ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

type InputAttributes = Pick<
  InputHTMLAttributes<HTMLInputElement>,
  'autoComplete' | 'autoFocus' | 'inputMode' | 'placeholder' | 'spellCheck'
>;

interface TextFieldProps extends FieldProps, InputAttributes {
  /** The path of a string in the enclosing FormProvider's values. */
  name: string;
  /** Makes the field multiline. */
  rowCount?: number;
}

export function TextField({
  name,
  rowCount,
  label,
  isLabelHidden,
  description,
  ...attributes
}: TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  const Input = rowCount ? 'textarea' : 'input';
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      description={description}
      errorMessage={fieldState.error?.message}
    >
      {inputProps => (
        <Input
          autoComplete="off"
          rows={rowCount}
          {...attributes}
          {...inputProps}
          {...field}
        />
      )}
    </Field>
  );
}
