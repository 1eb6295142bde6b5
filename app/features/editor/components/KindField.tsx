import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FieldError } from '@app/components/form/FieldError';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { KIND_LABELS, THING_KINDS } from '@data/records/thing';

import type { SectionProps } from '../SectionProps';

const SEGMENTS = THING_KINDS.map(kind => ({
  value: kind,
  label: KIND_LABELS[kind],
}));

export function KindField({ control }: SectionProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'kind' });
  return (
    <>
      <SegmentedControl
        label="Kind"
        segments={SEGMENTS}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
