import partition from 'lodash/partition';

import { listAttachments } from '@data/attachments/attachmentRepository';
import type { Database } from '@data/database/Database';
import { selectRecord } from '@data/database/selectRecords';
import type { Attachment } from '@data/records/attachment';
import { createEntryFields, type EntryFields } from '@data/records/entry';

import { createRepeatFields } from './repeatEntry';

export interface EntryTarget {
  thingId: string;
  /** The entry to edit. */
  entryId?: string;
  /** The entry whose job was done again. */
  repeatOfEntryId?: string;
}

/** What an entry's editor starts from. */
export interface EntryDraft {
  /** Undefined for a new entry. */
  entryId: string | undefined;
  fields: EntryFields;
  attachments: Attachment[];
  /** The Thing's photos outside this entry, which count toward its limit. */
  otherPhotoCount: number;
}

/** Returns null when the entry to edit or repeat was deleted. */
export async function readEntryDraft(
  database: Database,
  { thingId, entryId, repeatOfEntryId }: EntryTarget,
  defaults: Pick<EntryFields, 'date' | 'currency'>,
): Promise<EntryDraft | null> {
  let fields = createEntryFields({ thingId, ...defaults });
  const storedId = entryId ?? repeatOfEntryId;
  if (storedId) {
    const stored = await selectRecord(database, 'entries', storedId);
    if (!stored || stored.deletedAt !== null) {
      return null;
    }
    fields = entryId ? stored : createRepeatFields(stored, defaults.date);
  }
  const [attachments, otherAttachments] = partition(
    await listAttachments(database, thingId),
    attachment => attachment.maintenanceId === entryId,
  );
  return {
    entryId,
    fields,
    attachments,
    otherPhotoCount: otherAttachments.filter(({ type }) => type === 'photo')
      .length,
  };
}
