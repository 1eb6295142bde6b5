import type { ReactElement } from 'react';

import { FormGroup } from '@app/components/form/FormGroup';
import { TextField } from '@app/components/form/TextField';

import type { SectionProps } from '../ThingDraft';

export function PlaceSection({ control }: SectionProps): ReactElement {
  return (
    <FormGroup>
      <TextField
        control={control}
        name="placeName"
        label="Place name"
        placeholder="Such as “top shelf”"
      />
    </FormGroup>
  );
}
