import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';

import { useOpenForResult } from '@app/navigation/results';
import { SPACING } from '@data/design/tokens';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { FieldProps } from './FieldProps';
import { TextField } from './TextField';

interface MoneyFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  /** The field that holds the ISO 4217 code. */
  currencyName: FieldPath<Values>;
}

/** An amount as typed, with a button that opens the currency picker. */
export function MoneyField<Values extends FieldValues>({
  currencyName,
  ...props
}: MoneyFieldProps<Values>): ReactElement {
  const openForResult = useOpenForResult();
  const { field } = useController({
    control: props.control,
    name: currencyName,
  });

  async function chooseCurrency(): Promise<void> {
    const currency = await openForResult('CurrencyPicker', {
      currency: field.value,
    });
    if (currency) {
      field.onChange(currency);
    }
  }

  return (
    <TextField
      {...props}
      isInline
      inputMode="decimal"
      placeholder="Amount"
      trailing={
        <Touchable
          aria-label={`Currency, ${field.value}`}
          onPress={chooseCurrency}
          style={styles.currency}
        >
          <Text color="accent" weight="500">
            {field.value}
          </Text>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  currency: {
    minHeight: 48,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
  },
});
