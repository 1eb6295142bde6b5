import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FormGroup } from '@app/components/form/FormGroup';
import { FormRow } from '@app/components/form/FormRow';
import { LinkField } from '@app/components/form/LinkField';
import { StepperField } from '@app/components/form/StepperField';
import { TextField } from '@app/components/form/TextField';
import { useOpenForResult } from '@app/navigation/results';
import { useCatalog } from '@data/hooks/useInventory';

import type { SectionProps } from '../SectionProps';

export function OverviewSection({
  control,
  thingId,
}: SectionProps & { thingId: string }): ReactElement {
  const catalog = useCatalog();
  const openForResult = useOpenForResult();
  const kind = useWatch({ control, name: 'kind' });
  const parentField = useController({ control, name: 'parentId' }).field;

  async function chooseParent(): Promise<void> {
    const result = await openForResult('ParentPicker', {
      thingId,
      kind,
      parentId: parentField.value,
    });
    if (result) {
      parentField.onChange(result.parentId);
    }
  }

  return (
    <FormGroup>
      <FormRow
        control={control}
        names={['parentId', 'quantity']}
        widthRatio={2.4}
      >
        <LinkField
          control={control}
          name="parentId"
          label="Inside"
          valueText={catalog.formatPath(parentField.value) || 'Top level'}
          onPress={chooseParent}
        />
        <StepperField control={control} name="quantity" label="Quantity" />
      </FormRow>
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Brand, model or size"
        multiline
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Anything worth remembering"
        multiline
      />
    </FormGroup>
  );
}
