import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { StorageFullError } from '@data/errors';
import { getStoredName } from '@data/records/attachment';
import {
  createJpeg,
  createSourceFile,
  createTestInventory,
} from '@test/support/testInventory';

import { importPdf, importPhoto } from './importFiles';

async function createSource(fileName: string, content: Uint8Array | string) {
  const inventory = await createTestInventory();
  const source = await createSourceFile(inventory.files, fileName, content);
  return { inventory, source };
}

test('a photo is stored with a longest edge of 2048 pixels', async () => {
  const content = await createJpeg(4096, 3072);
  const { inventory, source } = await createSource('a.jpg', content);

  const photo = await importPhoto(inventory, source);

  const filePath = fileURLToPath(inventory.files.getUri(getStoredName(photo)));
  expect(await sharp(filePath).metadata()).toMatchObject({
    width: 2048,
    height: 1536,
  });
});

test('an unreadable image is refused by name', async () => {
  const { inventory, source } = await createSource('notes.jpg', 'text');

  await expect(importPhoto(inventory, source)).rejects.toThrow(
    '“notes.jpg” isn’t an image that Holdall can read.',
  );
});

test('a disk that fills up before the thumbnail leaves no file', async () => {
  const { inventory, source } = await createSource('a.jpg', await createJpeg());
  const { importFile } = inventory.files;
  jest
    .spyOn(inventory.files, 'importFile')
    .mockImplementationOnce(importFile)
    .mockRejectedValueOnce(new StorageFullError());

  await expect(importPhoto(inventory, source)).rejects.toThrow(
    StorageFullError,
  );
  expect(await inventory.files.listNames()).toEqual([]);
});

test('a PDF is stored under its attachment id', async () => {
  const { inventory, source } = await createSource('manual.pdf', '%PDF-1.7');

  const file = await importPdf(inventory, source);

  expect(await inventory.files.listNames()).toEqual([`${file.id}.pdf`]);
});

test.each([
  ['is larger than 25 MB', '%PDF-'.padEnd(25 * 1024 * 1024 + 1)],
  ['isn’t a PDF', '%PDF.'],
  ['isn’t a PDF', ''],
])('a file that %s is refused by name', async (problem, content) => {
  const { inventory, source } = await createSource('manual.pdf', content);

  await expect(importPdf(inventory, source)).rejects.toThrow(
    `“manual.pdf” ${problem}.`,
  );
});
