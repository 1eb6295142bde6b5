import { v4 as createUuid } from 'uuid';

import { addAttachments } from '@data/attachments/attachmentRepository';
import { importPdf } from '@data/attachments/importFiles';
import { selectRecord } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import type { RecordUpdate } from '@data/inventory/Transaction';
import { createThingFields } from '@data/records/thing';
import { createThings } from '@data/things/saveThing';
import {
  createPhotoDraft,
  createSourceFile,
} from '@test/support/testInventory';

interface Device {
  inventory: Inventory;
}

export function editRecord<Name extends 'things' | 'entries'>(
  { inventory }: Device,
  collection: Name,
  id: string,
  update: RecordUpdate<Name>,
) {
  return inventory.runTransaction(async transaction => {
    const record = await selectRecord(inventory.database, collection, id);
    return transaction.updateRecord(collection, record as never, update);
  });
}

export function editThing(
  device: Device,
  id: string,
  update: RecordUpdate<'things'>,
) {
  return editRecord(device, 'things', id, update);
}

export function addThings(
  { inventory }: Device,
  count: number,
  prefix = 'Thing',
) {
  return createThings(
    inventory,
    Array.from({ length: count }, (_, index) =>
      createThingFields({ currency: 'USD', name: `${prefix} ${index + 1}` }),
    ),
  );
}

export async function addPhoto({ inventory }: Device, thingId: string) {
  const draft = await createPhotoDraft(inventory);
  await addAttachments(inventory, thingId, [draft]);
  return draft;
}

export async function createPdfDraft(
  { inventory }: Device,
  fileName = `${createUuid()}.pdf`,
  bytes = 100,
) {
  const content = '%PDF-1.4\n'.padEnd(bytes - 6) + '%%EOF\n';
  const source = await createSourceFile(inventory.files, fileName, content);
  return importPdf(inventory, source);
}

export async function addPdf(device: Device, thingId: string, bytes = 100) {
  const draft = await createPdfDraft(device, 'manual.pdf', bytes);
  await addAttachments(device.inventory, thingId, [draft]);
  return draft;
}
