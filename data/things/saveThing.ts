import { v4 as createUuid } from 'uuid';

import {
  applyAttachmentEdit,
  type AttachmentEdit,
  NO_ATTACHMENT_EDIT,
} from '@data/attachments/attachmentRepository';
import type { Inventory } from '@data/inventory/Inventory';
import { type Edit, saveEdit } from '@data/inventory/saveEdit';
import type { Thing, ThingFields } from '@data/records/thing';

interface ThingEdit extends Edit<'things'> {
  attachments?: AttachmentEdit;
}

/** Rejects with ValidationError or ThingLimitError, and then writes nothing. */
export function saveThing(
  inventory: Inventory,
  edit: ThingEdit,
): Promise<Thing> {
  const { database } = inventory;
  return inventory.runTransaction(async transaction => {
    const thing = await saveEdit(database, transaction, 'things', edit);
    await applyAttachmentEdit(
      database,
      transaction,
      { thingId: thing.id, maintenanceId: null },
      edit.attachments ?? NO_ATTACHMENT_EDIT,
    );
    return thing;
  });
}

/** Creates all of the Things or none. */
export function createThings(
  inventory: Inventory,
  fieldsList: ThingFields[],
): Promise<Thing[]> {
  return inventory.runTransaction(transaction =>
    fieldsList.map(fields =>
      transaction.createRecord('things', { ...fields, id: createUuid() }),
    ),
  );
}
