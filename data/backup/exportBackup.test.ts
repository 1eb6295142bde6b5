import { deleteAttachments } from '@data/attachments/attachmentRepository';
import { getStoredName } from '@data/records/attachment';
import { deleteThings } from '@data/things/deleteThings';
import {
  createArchiver,
  createWorkshop,
  exportZip,
  readZipEntries,
} from '@test/support/backups';
import { createSourceFile } from '@test/support/testInventory';

import { exportBackup } from './exportBackup';

async function readManifest(zip: Buffer) {
  return JSON.parse(String((await readZipEntries(zip))['holdall.json']));
}

test('holds the manifest and each original file, but no thumbnail', async () => {
  const { inventory, photo, pdf } = await createWorkshop();

  const entries = await readZipEntries(await exportZip(inventory));

  expect(Object.keys(entries).sort()).toEqual(
    ['holdall.json', `${photo.id}.jpg`, `${pdf.id}.pdf`].sort(),
  );
});

test('states its format and version', async () => {
  const { inventory } = await createWorkshop();

  expect(await readManifest(await exportZip(inventory))).toMatchObject({
    format: 'holdall-backup',
    version: 1,
  });
});

test('holds no sync state', async () => {
  const { inventory } = await createWorkshop();

  const manifest = await readManifest(await exportZip(inventory));

  expect(JSON.stringify(manifest)).not.toMatch(
    /writeId|remoteKey|isPending|ownerId/,
  );
});

test('holds Recently deleted, but no removed attachment', async () => {
  const { inventory, drill, photo, pdf } = await createWorkshop();
  await deleteAttachments(inventory, [photo.id]);
  await deleteThings(inventory, [drill.id], 'parent');

  const manifest = await readManifest(await exportZip(inventory));

  expect(manifest.things).toContainEqual(
    expect.objectContaining({ id: drill.id, deletedAt: expect.any(String) }),
  );
  expect(manifest.attachments).toMatchObject([{ id: pdf.id }]);
});

test('downloads cloud-only files first and names those that it could not get', async () => {
  const { inventory, photo, pdf } = await createWorkshop();
  const { files } = inventory;
  await files.removeFile(getStoredName(photo));
  await files.removeFile(getStoredName(pdf));
  async function downloadCloudOnlyFiles() {
    const download = await createSourceFile(
      files,
      'download',
      '%PDF-1.4 manual',
    );
    await files.importFile(download.uri, getStoredName(pdf));
    return [];
  }

  const { missingFiles } = await exportBackup(
    inventory,
    createArchiver(inventory),
    { syncClient: { downloadCloudOnlyFiles } },
  );

  expect(missingFiles).toEqual([
    { id: photo.id, fileName: 'photo.jpg', thingName: 'Drill' },
  ]);
});

test('stops when its signal aborts', async () => {
  const { inventory } = await createWorkshop();

  const result = exportBackup(inventory, createArchiver(inventory), {
    signal: AbortSignal.abort(),
  });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
