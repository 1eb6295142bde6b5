import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { StepperField } from '@app/components/form/StepperField';
import { ValueField } from '@app/components/form/ValueField';
import { useServices } from '@app/services/useServices';
import { describeRepeat } from '@data/maintenance/describeMaintenance';
import type { EntryForm } from '@data/maintenance/useEntryForm';
import { REPEAT_UNITS } from '@data/records/entry';

const UNIT_LABELS = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

/** The repeat's unit and, once it has one, its count. */
export function RepeatField({
  control,
}: Pick<EntryForm, 'control'>): ReactElement {
  const { Menu } = useServices().views;
  const { field } = useController({ control, name: 'repeatInterval' });
  const interval = field.value;
  const count = interval?.count || 1;
  const valueText = interval ? describeRepeat({ ...interval, count }) : 'Never';
  const actions = [null, ...REPEAT_UNITS].map(unit => ({
    id: unit ?? 'never',
    label: unit ? UNIT_LABELS[unit] : 'Never',
    isSelected: unit === (interval?.unit ?? null),
    onSelect: () => field.onChange(unit && { unit, count }),
  }));

  return (
    <>
      <Menu accessibilityLabel={`Repeat, ${valueText}`} actions={actions}>
        <ValueField
          label="Repeat"
          valueText={valueText}
          icons={{ ios: 'unfold-more-horizontal', android: 'menu-down' }}
        />
      </Menu>
      {interval && (
        <StepperField
          control={control}
          name="repeatInterval.count"
          label={`Number of ${interval.unit}s`}
        />
      )}
    </>
  );
}
