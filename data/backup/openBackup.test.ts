import { LIMITS } from '@data/records/limits';
import {
  createArchiver,
  createWorkshop,
  createZip,
  exportZip,
  readContent,
  readZipEntries,
  restoreZip,
} from '@test/support/backups';
import { createTestInventory } from '@test/support/testInventory';

import { openBackup } from './openBackup';

let zip: Buffer;
let entries: Record<string, Buffer>;

beforeAll(async () => {
  zip = await exportZip((await createWorkshop()).inventory);
  entries = await readZipEntries(zip);
});

function replaceInManifest(search: string, replacement: string) {
  return createZip({
    ...entries,
    'holdall.json': String(entries['holdall.json']).replace(
      search,
      replacement,
    ),
  });
}

function getPhotoName() {
  return Object.keys(entries).find(name => name.endsWith('.jpg')) as string;
}

function corruptPhoto() {
  const corrupted = Buffer.from(zip);
  corrupted.write('xxxx', zip.indexOf(entries[getPhotoName()] as Buffer) + 100);
  return corrupted;
}

const REFUSALS: [string, () => Buffer | Promise<Buffer>, string][] = [
  [
    'a truncated ZIP',
    () => zip.subarray(0, zip.length - 100),
    'is incomplete or isn’t a ZIP file',
  ],
  ['another ZIP', () => createZip({ 'a.txt': 'a' }), 'isn’t a Holdall backup'],
  [
    'a newer format',
    () => replaceInManifest('"version":1', '"version":2'),
    'was made by a newer version of Holdall',
  ],
  [
    'a parent path',
    () => createZip({ ...entries, '../a.jpg': 'a' }),
    'isn’t safe to open: “../a.jpg” points outside the archive',
  ],
  [
    'an absolute path',
    () => createZip({ ...entries, '/a.jpg': 'a' }),
    'isn’t safe to open: “/a.jpg” points outside the archive',
  ],
  [
    'an oversized entry',
    () =>
      createZip({ ...entries, 'a.pdf': Buffer.alloc(LIMITS.fileBytes + 1) }),
    'is too large: “a.pdf” expands to more than 25 MB',
  ],
  [
    'a password',
    () => createZip(entries, { password: 'secret' }),
    'has a password',
  ],
  [
    'broken JSON',
    () => replaceInManifest('{', ''),
    'is damaged: its holdall.json can’t be read',
  ],
  [
    'an invalid record',
    () => replaceInManifest('"cost":"12.00"', '"cost":"-1"'),
    'is damaged: record 1 of “entries” has an invalid “cost”',
  ],
  [
    'a replaced photo',
    () => createZip({ ...entries, [getPhotoName()]: 'a' }),
    'is damaged',
  ],
  ['a wrong checksum', corruptPhoto, 'is damaged'],
];

test.each(REFUSALS)(
  'refuses %s by name and changes nothing',
  async (_, createInput, reason) => {
    const { inventory } = await createWorkshop();
    const before = await readContent(inventory);

    await expect(restoreZip(inventory, await createInput())).rejects.toThrow(
      `“backup.zip” ${reason}`,
    );

    expect(await readContent(inventory)).toEqual(before);
  },
);

test('refuses an archive that expands past 20 GB in total', async () => {
  const inventory = await createTestInventory();
  const listEntries = async () =>
    Array.from({ length: 820 }, (_, index) => ({
      path: `${index}.pdf`,
      bytes: LIMITS.fileBytes,
      isEncrypted: false,
    }));

  const result = openBackup(
    inventory.files,
    { ...createArchiver(inventory), listEntries },
    { uri: '', fileName: 'backup.zip', bytes: 1 },
  );

  await expect(result).rejects.toThrow(
    '“backup.zip” is too large: it expands to more than 20 GB',
  );
});

test('opens a backup that was unpacked and compressed again', async () => {
  const inventory = await createTestInventory();
  const nested = Object.entries(entries).map(([name, content]) => [
    `Backup/${name}`,
    content,
  ]);

  await restoreZip(
    inventory,
    await createZip({
      '__MACOSX/Backup/._holdall.json': 'a',
      ...Object.fromEntries(nested),
    }),
  );

  expect(await inventory.files.listNames()).toContain(getPhotoName());
});
