import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';

import { addAttachments } from '@data/attachments/attachmentRepository';
import { importPdf } from '@data/attachments/importFiles';
import { exportBackup } from '@data/backup/exportBackup';
import { toBackupRecord } from '@data/backup/manifest';
import { openBackup } from '@data/backup/openBackup';
import { restoreBackup } from '@data/backup/restoreBackup';
import { selectRecords } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import { COLLECTIONS } from '@data/records/collections';
import { saveTagLink } from '@data/tags/tagLinks';
import { createNodeArchiver } from '@dev/files/nodeArchiver';
import type { NodeFileStore } from '@dev/files/nodeFileStore';

import {
  addEntry,
  addThing,
  createPhotoDraft,
  createSourceFile,
  createTestInventory,
} from './testInventory';

export function createArchiver(inventory: Inventory) {
  return createNodeArchiver(inventory.files as NodeFileStore);
}

/** Returns an inventory with every kind of record and file. */
export async function createWorkshop() {
  const inventory = await createTestInventory();
  const garage = await addThing(inventory, 'Garage', { kind: 'space' });
  const photo = await createPhotoDraft(inventory);
  const drill = await addThing(inventory, 'Drill', {
    parentId: garage.id,
    value: '84.50',
    purchaseDate: '2024-03-01',
    coverPhotoId: photo.id,
    details: [
      { label: 'Battery', value: '2 Ah' },
      { label: 'Battery', value: '4 Ah' },
    ],
    geoPoint: {
      lat: 52.52,
      lng: 13.405,
      accuracyM: 8,
      address: 'Berlin',
      capturedAt: '2026-01-01T10:00:00.000Z',
    },
  });
  const pdf = await importPdf(
    inventory,
    await createSourceFile(inventory.files, 'Manual.pdf', '%PDF-1.4 manual'),
  );
  await addAttachments(inventory, drill.id, [photo, pdf]);
  const entry = await addEntry(inventory, drill.id, {
    title: 'Replace the brushes',
    cost: '12.00',
    nextDue: '2027-01-01',
    repeatInterval: { count: 1, unit: 'year' },
  });
  await saveTagLink(inventory, { thingId: drill.id, tagUid: '04A1B2C3D4E5F6' });
  return { inventory, garage, drill, entry, photo, pdf };
}

/** Returns what a backup must preserve: the records, and the files in Base64. */
export async function readContent({ database, files }: Inventory) {
  const records = await Promise.all(
    COLLECTIONS.map(async collection =>
      (await selectRecords(database, collection, 'ORDER BY id')).map(record =>
        toBackupRecord(collection, record),
      ),
    ),
  );
  const names = (await files.listNames()).sort();
  const contents = await Promise.all(
    names.map(async name => [name, await files.readBase64(files.getUri(name))]),
  );
  return { records, files: Object.fromEntries(contents) };
}

export async function exportZip(inventory: Inventory) {
  const { file } = await exportBackup(inventory, createArchiver(inventory));
  return readFile(fileURLToPath(file.uri));
}

export async function openZip(inventory: Inventory, zip: Uint8Array) {
  const source = await createSourceFile(inventory.files, 'backup.zip', zip);
  return openBackup(inventory.files, createArchiver(inventory), source);
}

export async function restoreZip(inventory: Inventory, zip: Uint8Array) {
  return restoreBackup(
    inventory,
    createArchiver(inventory),
    await openZip(inventory, zip),
  );
}

export async function readZipEntries(zip: Uint8Array) {
  const contents: Record<string, Buffer> = {};
  for (const entry of await new ZipReader(
    new Uint8ArrayReader(zip),
  ).getEntries()) {
    if (!entry.directory) {
      contents[entry.filename] = Buffer.from(
        await entry.getData(new Uint8ArrayWriter()),
      );
    }
  }
  return contents;
}

export async function createZip(
  contents: Record<string, Buffer | string>,
  options: { password?: string } = {},
) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), options);
  for (const [path, content] of Object.entries(contents)) {
    await writer.add(
      path,
      new Uint8ArrayReader(new Uint8Array(Buffer.from(content))),
    );
  }
  return Buffer.from(await writer.close());
}
