import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Field } from './Field';

/** Edits a calendar date or null. The browser refuses to submit an incomplete date. */
export function DateField({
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
          type="date"
          max="9999-12-31"
          value={field.value ?? ''}
          onChange={event => field.onChange(event.target.value || null)}
        />
      )}
    </Field>
  );
}
