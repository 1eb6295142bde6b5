import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CURRENCIES } from '@data/values/currencies';

import { FieldRow } from './Field';
import { Select } from './Select';
import { TextField } from './TextField';

export const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

/** Edits an amount as typed, and the form's `currency`. */
export function MoneyField({
  name,
  label,
}: {
  name: string;
  label: string;
}): ReactElement {
  const { field } = useController({ name: 'currency' });
  const options = CURRENCY_OPTIONS.some(({ value }) => value === field.value)
    ? CURRENCY_OPTIONS
    : [{ value: field.value, label: field.value }, ...CURRENCY_OPTIONS];
  return (
    <FieldRow>
      <TextField name={name} label={label} inputMode="decimal" />
      <Select
        label="Currency"
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldRow>
  );
}
