import { z } from 'zod';

import { checkAmount } from '@data/records/fieldSchemas';
import {
  type Detail,
  detailSchema,
  type ThingFields,
  thingShape,
} from '@data/records/thing';
import {
  formatAmountInput,
  readAmountField,
  toStoredAmount,
} from '@data/values/amountInput';

type TextFieldName = 'description' | 'notes' | 'serial' | 'placeName' | 'value';

/** The editor's state: text fields are never null, and `value` is as typed. */
export type ThingFormValues = Omit<ThingFields, TextFieldName> &
  Record<TextFieldName, string>;

function isBlankDetail({ label, value }: Detail): boolean {
  return label.trim() === '' && value.trim() === '';
}

/** Blank rows are dropped after validation, so errors keep their row's index. */
const formDetailsSchema = z
  .array(z.object({ label: z.string(), value: z.string() }))
  .superRefine((details, context) =>
    details.forEach((detail, index) => {
      const issues = isBlankDetail(detail)
        ? []
        : (detailSchema.safeParse(detail).error?.issues ?? []);
      issues.forEach(({ path, message }) =>
        context.addIssue({ code: 'custom', path: [index, ...path], message }),
      );
    }),
  )
  .transform(details => details.filter(detail => !isBlankDetail(detail)))
  .pipe(thingShape.details);

export function createThingFormSchema(
  locale: string,
): z.ZodType<ThingFields, ThingFormValues> {
  return z
    .object({ ...thingShape, details: formDetailsSchema, value: z.string() })
    .superRefine(({ value, currency }, context) =>
      checkAmount(readAmountField(value, locale), currency, 'value', context),
    )
    .transform(values => ({
      ...values,
      value: toStoredAmount(values.value, values.currency, locale),
    })) as z.ZodType<ThingFields, ThingFormValues>;
}

export function toThingFormValues(
  thing: ThingFields,
  locale: string,
): ThingFormValues {
  return {
    kind: thing.kind,
    name: thing.name,
    description: thing.description ?? '',
    notes: thing.notes ?? '',
    parentId: thing.parentId,
    details: thing.details,
    purchaseDate: thing.purchaseDate,
    warrantyEndDate: thing.warrantyEndDate,
    value: formatAmountInput(thing.value, locale),
    currency: thing.currency,
    quantity: thing.quantity,
    serial: thing.serial ?? '',
    placeName: thing.placeName ?? '',
    icon: thing.icon,
    color: thing.color,
    coverPhotoId: thing.coverPhotoId,
    geoPoint: thing.geoPoint,
  };
}
