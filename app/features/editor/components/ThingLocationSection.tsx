import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormGroup } from '@app/components/form/FormGroup';
import { TextField } from '@app/components/form/TextField';
import { LocationField } from '@app/features/location/components/LocationField';

import type { SectionProps } from '../SectionProps';

export function ThingLocationSection({ control }: SectionProps): ReactElement {
  const { field } = useController({ control, name: 'geoPoint' });
  return (
    <FormGroup>
      <TextField
        control={control}
        name="placeName"
        label="Place name"
        placeholder="Such as “top shelf”"
      />
      <LocationField value={field.value} onChange={field.onChange} />
    </FormGroup>
  );
}
