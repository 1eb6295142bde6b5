import { z } from 'zod';

import {
  type Attachment,
  type AttachmentFields,
  attachmentSchema,
  attachmentShape,
} from './attachment';
import {
  type EntryFields,
  entrySchema,
  entryShape,
  type MaintenanceEntry,
} from './entry';
import type { Collection } from './RecordStamps';
import { type TagLink, type TagLinkFields, tagLinkSchema } from './tagLink';
import { type Thing, type ThingFields, thingSchema, thingShape } from './thing';

export interface FieldsByCollection {
  things: ThingFields;
  entries: EntryFields;
  attachments: AttachmentFields;
  tagLinks: TagLinkFields;
}

export interface RecordByCollection {
  things: Thing;
  entries: MaintenanceEntry;
  attachments: Attachment;
  tagLinks: TagLink;
}

export type AnyRecord = RecordByCollection[Collection];

/** The collections whose records belong to a Thing. */
export const DEPENDENT_COLLECTIONS = [
  'entries',
  'attachments',
  'tagLinks',
] as const;

/** Parents come before the records that refer to them. */
export const COLLECTIONS: Collection[] = ['things', ...DEPENDENT_COLLECTIONS];

/** Compiling evaluates code, which the web app's Content-Security-Policy forbids. */
function compileSchema<Schema extends z.ZodType>(schema: Schema): Schema {
  return z.config().jitless ? schema : z.compile(schema);
}

export const SCHEMAS: {
  [Name in Collection]: z.ZodType<FieldsByCollection[Name]>;
} = {
  things: compileSchema(thingSchema),
  entries: compileSchema(entrySchema),
  attachments: compileSchema(attachmentSchema),
  tagLinks: compileSchema(tagLinkSchema),
};

export const FIELD_NAMES: Record<Collection, string[]> = {
  things: Object.keys(thingShape),
  entries: Object.keys(entryShape),
  attachments: Object.keys(attachmentShape),
  tagLinks: Object.keys(tagLinkSchema.shape),
};

/** Returns the id of the Thing that the record is or belongs to. */
export function getThingId(record: AnyRecord): string {
  return 'thingId' in record ? record.thingId : record.id;
}
