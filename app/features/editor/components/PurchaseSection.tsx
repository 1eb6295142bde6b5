import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DateField } from '@app/components/form/DateField';
import { FormGroup } from '@app/components/form/FormGroup';
import { FormRow } from '@app/components/form/FormRow';
import { MoneyField } from '@app/components/form/MoneyField';
import { TextField } from '@app/components/form/TextField';

import type { SectionProps } from '../SectionProps';

export function PurchaseSection({ control }: SectionProps): ReactElement {
  const quantity = useWatch({ control, name: 'quantity' });
  return (
    <FormGroup>
      <FormRow control={control} names={['purchaseDate', 'value']}>
        <DateField
          control={control}
          name="purchaseDate"
          label="Purchase date"
        />
        <MoneyField
          control={control}
          name="value"
          currencyName="currency"
          label={quantity > 1 ? 'Value each' : 'Value'}
        />
      </FormRow>
      <DateField
        control={control}
        name="warrantyEndDate"
        label="Warranty ends"
      />
      <TextField
        control={control}
        name="serial"
        label="Serial"
        placeholder="None"
        isInline
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormGroup>
  );
}
