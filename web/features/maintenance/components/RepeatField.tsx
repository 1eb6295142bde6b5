import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { EntryFormValues } from '@data/maintenance/entryForm';
import { REPEAT_UNITS, type RepeatInterval } from '@data/records/entry';
import { FieldRow } from '@web/components/form/Field';
import { InputField } from '@web/components/form/InputField';
import { Select } from '@web/components/form/Select';

type Choice = RepeatInterval['unit'] | 'never';

const OPTIONS: { value: Choice; label: string }[] = [
  { value: 'never', label: 'Never' },
  ...REPEAT_UNITS.map(unit => ({ value: unit, label: `By the ${unit}` })),
];

export function RepeatField(): ReactElement {
  const { control, setValue } = useFormContext<EntryFormValues>();
  const interval = useWatch({ control, name: 'repeatInterval' });

  function setUnit(unit: Choice): void {
    setValue(
      'repeatInterval',
      unit === 'never' ? null : { count: interval?.count ?? 1, unit },
      { shouldDirty: true },
    );
  }

  return (
    <FieldRow>
      <Select
        label="Repeat"
        options={OPTIONS}
        value={interval?.unit ?? 'never'}
        onChange={setUnit}
      />
      {interval && (
        <InputField
          type="number"
          name="repeatInterval.count"
          label={`Every how many ${interval.unit}s`}
        />
      )}
    </FieldRow>
  );
}
