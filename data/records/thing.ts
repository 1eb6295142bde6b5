import { z } from 'zod';

import {
  checkAmount,
  createOptionalTextSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from './fieldSchemas';
import { LIMITS } from './limits';
import type { RecordStamps } from './RecordStamps';

export const THING_KINDS = ['item', 'container', 'space'] as const;
export type ThingKind = (typeof THING_KINDS)[number];

export const KIND_LABELS: Record<ThingKind, string> = {
  item: 'Item',
  container: 'Container',
  space: 'Space',
};

export const THING_COLORS = [
  'green',
  'teal',
  'blue',
  'purple',
  'orange',
  'yellow',
  'gray',
] as const;
export type ThingColor = (typeof THING_COLORS)[number];

const geoPointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).max(LIMITS.accuracyMeters),
  address: createOptionalTextSchema(LIMITS.addressLength),
  capturedAt: timestampSchema,
});
export type GeoPoint = z.output<typeof geoPointSchema>;

export const detailSchema = z.object({
  label: createTextSchema(LIMITS.detailLabelLength).min(1, 'Enter a label'),
  value: createTextSchema(LIMITS.detailValueLength),
});
export type Detail = z.output<typeof detailSchema>;

const QUANTITY_MESSAGE = `Enter a whole number from 1 to ${LIMITS.quantity.toLocaleString('en')}`;

export const thingShape = {
  kind: z.enum(THING_KINDS),
  name: createTextSchema(LIMITS.nameLength).min(1, 'Enter a name'),
  description: createOptionalTextSchema(LIMITS.descriptionLength),
  notes: createOptionalTextSchema(LIMITS.notesLength),
  parentId: idSchema.nullable(),
  details: z
    .array(detailSchema)
    .max(LIMITS.detailCount, `Use at most ${LIMITS.detailCount} details`),
  purchaseDate: dateSchema.nullable(),
  warrantyEndDate: dateSchema.nullable(),
  /** The value of one unit. */
  value: z.string().nullable(),
  currency: currencySchema,
  quantity: z
    .int(QUANTITY_MESSAGE)
    .min(1, QUANTITY_MESSAGE)
    .max(LIMITS.quantity, QUANTITY_MESSAGE),
  serial: createOptionalTextSchema(LIMITS.serialLength),
  placeName: createOptionalTextSchema(LIMITS.placeNameLength),
  /** A Material Design Icons name; null selects the kind's default. */
  icon: z
    .string()
    .regex(/^[a-z0-9-]{1,60}$/)
    .nullable(),
  color: z.enum(THING_COLORS).nullable(),
  coverPhotoId: idSchema.nullable(),
  geoPoint: geoPointSchema.nullable(),
};

export const thingSchema = z
  .object(thingShape)
  .superRefine((thing, context) =>
    checkAmount(thing.value, thing.currency, 'value', context),
  );

export type ThingFields = z.output<typeof thingSchema>;
export type Thing = ThingFields & RecordStamps;

export function createThingFields(
  fields: Partial<ThingFields> & Pick<ThingFields, 'currency'>,
): ThingFields {
  return {
    kind: 'item',
    name: '',
    description: null,
    notes: null,
    parentId: null,
    details: [],
    purchaseDate: null,
    warrantyEndDate: null,
    value: null,
    quantity: 1,
    serial: null,
    placeName: null,
    icon: null,
    color: null,
    coverPhotoId: null,
    geoPoint: null,
    ...fields,
  };
}
