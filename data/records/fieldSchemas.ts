import { z } from 'zod';

import { findAmountProblem } from '@data/values/money';

/** Matches NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export function fitsLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || [...text].length <= maxLength;
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => fitsLength(text, maxLength), {
      error: () => `Use at most ${maxLength.toLocaleString('en')} characters`,
    })
    .refine(text => !UNSTORABLE_CHARACTER.test(text), {
      error: 'Contains a character that can’t be saved',
    });
}

/** Blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .transform(text => text || null);
}

export const idSchema = z.guid().lowercase();

export const dateSchema = z.iso
  .date({ error: 'Enter a valid date' })
  .refine(date => date >= '0001', { error: 'Enter a valid date' });

export const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine(timestamp => timestamp >= '0001');

export const currencySchema = z
  .string()
  .regex(/^[A-Z]{3}$/, { error: 'Choose a currency' });

/** Reports, on the field at `fieldName`, an amount that its currency cannot hold. */
export function checkAmount(
  amount: string | null,
  currency: string,
  fieldName: string,
  context: z.RefinementCtx,
): void {
  const message = amount === null ? null : findAmountProblem(amount, currency);
  if (message) {
    context.addIssue({ code: 'custom', path: [fieldName], message });
  }
}
