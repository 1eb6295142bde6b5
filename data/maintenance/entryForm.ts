import { z } from 'zod';

import {
  checkNextDue,
  type EntryFields,
  entryShape,
} from '@data/records/entry';
import { checkAmount } from '@data/records/fieldSchemas';
import {
  formatAmountInput,
  readAmountField,
  toStoredAmount,
} from '@data/values/amountInput';

/** The editor's state: text fields are never null, and `cost` is as typed. */
export type EntryFormValues = Omit<EntryFields, 'notes' | 'cost'> &
  Record<'notes' | 'cost', string>;

export function createEntryFormSchema(
  locale: string,
): z.ZodType<EntryFields, EntryFormValues> {
  return z
    .object({ ...entryShape, cost: z.string() })
    .superRefine((values, context) => {
      const cost = readAmountField(values.cost, locale);
      checkAmount(cost, values.currency, 'cost', context);
      checkNextDue(values, context);
    })
    .transform(values => ({
      ...values,
      cost: toStoredAmount(values.cost, values.currency, locale),
    })) as z.ZodType<EntryFields, EntryFormValues>;
}

export function toEntryFormValues(
  entry: EntryFields,
  locale: string,
): EntryFormValues {
  return {
    thingId: entry.thingId,
    date: entry.date,
    title: entry.title,
    notes: entry.notes ?? '',
    cost: formatAmountInput(entry.cost, locale),
    currency: entry.currency,
    nextDue: entry.nextDue,
    repeatInterval: entry.repeatInterval,
  };
}
