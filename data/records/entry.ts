import { z } from 'zod';

import {
  checkAmount,
  createOptionalTextSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
} from './fieldSchemas';
import { LIMITS } from './limits';
import type { RecordStamps } from './RecordStamps';

export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const;

const REPEAT_MESSAGE = `Enter a whole number from 1 to ${LIMITS.repeatCount}`;

const repeatIntervalSchema = z.object({
  count: z
    .int(REPEAT_MESSAGE)
    .min(1, REPEAT_MESSAGE)
    .max(LIMITS.repeatCount, REPEAT_MESSAGE),
  unit: z.enum(REPEAT_UNITS),
});
export type RepeatInterval = z.output<typeof repeatIntervalSchema>;

export const entryShape = {
  thingId: idSchema,
  date: dateSchema,
  title: createTextSchema(LIMITS.nameLength).min(1, 'Enter a title'),
  notes: createOptionalTextSchema(LIMITS.notesLength),
  cost: z.string().nullable(),
  currency: currencySchema,
  nextDue: dateSchema.nullable(),
  repeatInterval: repeatIntervalSchema.nullable(),
};

export function checkNextDue(
  entry: { date: string; nextDue: string | null },
  context: z.RefinementCtx,
): void {
  if (entry.nextDue !== null && entry.nextDue < entry.date) {
    context.addIssue({
      code: 'custom',
      path: ['nextDue'],
      message: 'Must be on or after the entry’s date',
    });
  }
}

export const entrySchema = z
  .object(entryShape)
  .superRefine((entry, context) => {
    checkAmount(entry.cost, entry.currency, 'cost', context);
    checkNextDue(entry, context);
  });

export type EntryFields = z.output<typeof entrySchema>;
export type MaintenanceEntry = EntryFields & RecordStamps;

export function createEntryFields(
  fields: Partial<EntryFields> &
    Pick<EntryFields, 'thingId' | 'date' | 'currency'>,
): EntryFields {
  return {
    title: '',
    notes: null,
    cost: null,
    nextDue: null,
    repeatInterval: null,
    ...fields,
  };
}
