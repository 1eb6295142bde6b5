import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FieldError } from '@app/components/form/FieldError';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { KIND_OPTIONS } from '@data/things/kindOptions';

import type { SectionProps } from '../SectionProps';

export function KindField({ control }: SectionProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'kind' });
  return (
    <>
      <SegmentedControl
        label="Kind"
        segments={KIND_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
