import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { UserError } from '@data/errors';
import {
  COLLECTIONS,
  FIELD_NAMES,
  type FieldsByCollection,
  type RecordByCollection,
  SCHEMAS,
} from '@data/records/collections';
import { idSchema, timestampSchema } from '@data/records/fieldSchemas';
import type { Collection } from '@data/records/RecordStamps';
import { forEachInBatches } from '@data/values/forEachInBatches';

export const MANIFEST_NAME = 'holdall.json';
const FORMAT_NAME = 'holdall-backup';

/** Raise it for a change that an older app would misread. See docs/formats.md. */
const FORMAT_VERSION = 1;

const stampsSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().min(1),
});

const bodySchema = z.object({
  exportedAt: timestampSchema,
  things: z.array(z.unknown()),
  entries: z.array(z.unknown()),
  attachments: z.array(z.unknown()),
  tagLinks: z.array(z.unknown()),
});

/** A record without what belongs to one device or one account. */
export type BackupRecord<Name extends Collection = Collection> =
  FieldsByCollection[Name] & z.output<typeof stampsSchema>;

type BackupRecords = { [Name in Collection]: BackupRecord<Name>[] };

export interface Manifest extends BackupRecords {
  exportedAt: string;
}

const BACKUP_KEYS = mapValues(FIELD_NAMES, fieldNames => [
  ...Object.keys(stampsSchema.shape),
  ...fieldNames,
]);

export function toBackupRecord<Name extends Collection>(
  collection: Name,
  record: RecordByCollection[Name],
): BackupRecord<Name> {
  const backupRecord: Record<string, unknown> = {};
  for (const key of BACKUP_KEYS[collection]) {
    backupRecord[key] = record[key as keyof typeof record];
  }
  return backupRecord as unknown as BackupRecord<Name>;
}

export function serializeManifest(manifest: Manifest): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...manifest,
  });
}

/** Returns the error that refuses the backup `fileName`. */
export function createBackupError(fileName: string, reason: string): UserError {
  return new UserError(`“${fileName}” ${reason}`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function parseRecords(
  fileName: string,
  collection: Collection,
  values: unknown[],
): Promise<BackupRecord[]> {
  const recordsById = new Map<string, BackupRecord>();
  await forEachInBatches(values, value => {
    const stamps = stampsSchema.safeParse(value);
    const fields = SCHEMAS[collection].safeParse(value);
    if (!stamps.success || !fields.success || recordsById.has(stamps.data.id)) {
      const field =
        (stamps.error ?? fields.error)?.issues[0]?.path.join('.') ?? 'id';
      throw createBackupError(
        fileName,
        `is damaged: record ${recordsById.size + 1} of “${collection}” has an invalid “${field}”.`,
      );
    }
    recordsById.set(stamps.data.id, { ...fields.data, ...stamps.data });
  });
  return [...recordsById.values()];
}

/** Validates every record. Rejects with a UserError that names `fileName` and the cause. */
export async function parseManifest(
  fileName: string,
  text: string,
): Promise<Manifest> {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (header.success && header.data.version > FORMAT_VERSION) {
    throw createBackupError(
      fileName,
      'was made by a newer version of Holdall. Update the app, then try again.',
    );
  }
  const body = bodySchema.safeParse(json);
  if (!header.success || !body.success) {
    throw createBackupError(
      fileName,
      `is damaged: its ${MANIFEST_NAME} can’t be read.`,
    );
  }
  for (const collection of COLLECTIONS) {
    body.data[collection] = await parseRecords(
      fileName,
      collection,
      body.data[collection],
    );
  }
  return body.data as Manifest;
}
