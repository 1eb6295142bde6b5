import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { FormAction } from '@app/components/form/FormAction';
import { FormGroup } from '@app/components/form/FormGroup';
import { TextField } from '@app/components/form/TextField';
import { IconButton } from '@app/components/IconButton';
import { LIMITS } from '@data/records/limits';

import type { SectionProps } from '../SectionProps';

export function DetailsSection({ control }: SectionProps): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'details',
  });
  const isFull = fields.length >= LIMITS.detailCount;
  return (
    <>
      {fields.map((field, index) => (
        <FormGroup
          key={field.id}
          header={index === 0 ? 'Custom details' : undefined}
        >
          <TextField
            control={control}
            name={`details.${index}.label`}
            label="Label"
            accessibilityLabel={`Detail ${index + 1} label`}
            placeholder="Such as “Size”"
            trailing={
              <IconButton
                icon="minus-circle-outline"
                color="danger"
                label={`Remove detail ${index + 1}`}
                onPress={() => remove(index)}
              />
            }
          />
          <TextField
            control={control}
            name={`details.${index}.value`}
            label="Value"
            accessibilityLabel={`Detail ${index + 1} value`}
          />
        </FormGroup>
      ))}
      <FormGroup
        footer={
          isFull
            ? `A Thing holds up to ${LIMITS.detailCount} details.`
            : undefined
        }
      >
        <FormAction
          icon="plus"
          title="Add a detail"
          isDisabled={isFull}
          onPress={() => append({ label: '', value: '' })}
        />
      </FormGroup>
    </>
  );
}
