import type { InputHTMLAttributes, ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Field } from './Field';

interface InputType {
  attributes: InputHTMLAttributes<HTMLInputElement>;
  /** The form's value while the input is empty. */
  emptyValue: unknown;
  readValue(input: HTMLInputElement): unknown;
}

const INPUT_TYPES = {
  // The browser refuses to submit an incomplete date.
  date: {
    attributes: { max: '9999-12-31' },
    emptyValue: null,
    readValue: input => input.value || null,
  },
  // The form's schema refuses NaN and fractions, with a message beside the field.
  number: {
    attributes: { step: 'any', inputMode: 'numeric' },
    emptyValue: NaN,
    readValue: input => input.valueAsNumber,
  },
} satisfies Record<string, InputType>;

interface InputFieldProps {
  type: keyof typeof INPUT_TYPES;
  /** The path of a value in the enclosing FormProvider's values. */
  name: string;
  label: string;
}

/** Edits a calendar date or a number with the browser's own input. */
export function InputField({
  type,
  name,
  label,
}: InputFieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  const { attributes, emptyValue, readValue } = INPUT_TYPES[type];
  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      {inputProps => (
        <input
          {...inputProps}
          {...field}
          {...attributes}
          type={type}
          value={Object.is(field.value, emptyValue) ? '' : field.value}
          onChange={event => field.onChange(readValue(event.target))}
        />
      )}
    </Field>
  );
}
