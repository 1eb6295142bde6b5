import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Field } from './Field';

/** Edits a number. An empty field is NaN, which the form's schema refuses. */
export function NumberField({
  name,
  label,
}: {
  name: string;
  label: string;
}): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      {inputProps => (
        <input
          {...inputProps}
          {...field}
          type="number"
          step="any"
          inputMode="numeric"
          value={Number.isNaN(field.value) ? '' : field.value}
          onChange={event => field.onChange(event.target.valueAsNumber)}
        />
      )}
    </Field>
  );
}
