import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import initSqlJs from 'sql.js';
import { v4 as createUuid } from 'uuid';

import { importPhoto } from '@data/attachments/importFiles';
import { createSqlJsDatabase } from '@data/database/sqlJsDatabase';
import {
  type Inventory,
  type InventoryOptions,
  openInventory,
} from '@data/inventory/Inventory';
import { saveEntry } from '@data/maintenance/entryRepository';
import { createEntryFields, type EntryFields } from '@data/records/entry';
import { createThingFields, type ThingFields } from '@data/records/thing';
import { saveThing } from '@data/things/saveThing';
import { restrictToPhoneSqlite } from '@dev/database/phoneSqlite';
import {
  createNodeFileStore,
  type NodeFileStore,
} from '@dev/files/nodeFileStore';
import { createSharpImageResizer } from '@dev/files/sharpImageResizer';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'holdall-test-'));
afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

export async function createTestDatabase(content?: Uint8Array) {
  const sqlJs = await initSqlJs();
  return restrictToPhoneSqlite(
    createSqlJsDatabase(new sqlJs.Database(content)),
  );
}

export function createTestFileStore() {
  return createNodeFileStore(path.join(rootDirectory, createUuid()));
}

/** Opens an empty guest inventory on real SQLite and a real directory. */
export async function createTestInventory(
  options: Partial<InventoryOptions> = {},
) {
  const files = createTestFileStore();
  return openInventory({
    database: options.database ?? (await createTestDatabase()),
    files,
    imageResizer: createSharpImageResizer(files),
    locale: 'en-US',
    ...options,
  });
}

export function addThing(
  inventory: Inventory,
  name: string,
  fields: Partial<ThingFields> = {},
) {
  return saveThing(inventory, {
    id: createUuid(),
    fields: createThingFields({ currency: 'USD', name, ...fields }),
  });
}

export function addEntry(
  inventory: Inventory,
  thingId: string,
  fields: Partial<EntryFields> = {},
) {
  return saveEntry(inventory, {
    id: createUuid(),
    fields: createEntryFields({
      thingId,
      title: 'Service',
      date: '2026-01-01',
      currency: 'USD',
      ...fields,
    }),
  });
}

export function removeThingLimit(inventory: Inventory) {
  return inventory.runTransaction(transaction =>
    transaction.setMetadata({ thingLimit: null }),
  );
}

/** Writes a temporary file, as a picker does. */
export async function createSourceFile(
  files: Inventory['files'],
  fileName: string,
  content: Uint8Array | string,
) {
  const filePath = await (files as NodeFileStore).createTemporaryPath(fileName);
  await writeFile(filePath, content);
  return {
    uri: pathToFileURL(filePath).href,
    fileName,
    bytes: Buffer.byteLength(content),
  };
}

export function createJpeg(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

export async function createPhotoDraft(inventory: Inventory) {
  const content = await createJpeg();
  return importPhoto(
    inventory,
    await createSourceFile(inventory.files, 'photo.jpg', content),
  );
}
