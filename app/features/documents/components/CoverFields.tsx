import type { ReactElement } from 'react';

import { FormGroup } from '@app/components/form/FormGroup';
import { SelectField } from '@app/components/form/SelectField';
import { TextField } from '@app/components/form/TextField';
import { PAPER_OPTIONS } from '@data/documents/paper';
import type { useReportForm } from '@data/documents/report/useReportForm';

type ReportForm = ReturnType<typeof useReportForm>['form'];

export function CoverFields({
  control,
}: Pick<ReportForm, 'control'>): ReactElement {
  return (
    <FormGroup header="On the cover">
      <TextField
        control={control}
        name="ownerName"
        label="Policyholder"
        placeholder="Optional"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="reference"
        label="Policy or claim number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="paper"
        label="Paper"
        options={PAPER_OPTIONS}
      />
    </FormGroup>
  );
}
