import { selectRecordsIn } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import type { AttachmentDraft } from '@data/records/attachment';

import { discardDrafts } from './importFiles';

/** Deletes the files of the drafts that have no record and are in no autosave, after any save in progress. */
export function discardUnsavedDrafts(
  inventory: Inventory,
  drafts: AttachmentDraft[],
): Promise<void> {
  return inventory.runTransaction(async () => {
    const saved = await selectRecordsIn(
      inventory.database,
      'attachments',
      'id',
      drafts.map(draft => draft.id),
    );
    const autosaved = inventory.metadata.autosaves.flatMap(
      autosave => autosave.attachments,
    );
    const savedIds = new Set([...saved, ...autosaved].map(({ id }) => id));
    await discardDrafts(
      inventory,
      drafts.filter(draft => !savedIds.has(draft.id)),
    );
  });
}
