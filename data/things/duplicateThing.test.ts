import { addAttachments } from '@data/attachments/attachmentRepository';
import { getStoredName } from '@data/records/attachment';
import {
  addThing,
  createPhotoDraft,
  createTestInventory,
} from '@test/support/testInventory';

import { copyPhoto } from './duplicateThing';
import { readThingDraft } from './thingDraft';

const CLOUD_ONLY = { hasFile: false, hasThumbnail: false, remoteKey: 'key' };

test('lists a cloud-only photo among those that a duplicate copies', async () => {
  const inventory = await createTestInventory();
  const thing = await addThing(inventory, 'Chair');
  const photo = { ...(await createPhotoDraft(inventory)), ...CLOUD_ONLY };
  await addAttachments(inventory, thing.id, [photo]);

  const draft = await readThingDraft(inventory.database, thing.id, true);

  expect(draft?.photosToCopy).toMatchObject([{ id: photo.id, hasFile: false }]);
});

test('downloads a cloud-only photo before it copies it', async () => {
  const inventory = await createTestInventory();
  const remote = await createPhotoDraft(inventory);
  const photo = { ...remote, ...CLOUD_ONLY, id: 'cloud-only' };

  const copy = await copyPhoto(inventory, photo, () =>
    inventory.files.copyFile(getStoredName(remote), getStoredName(photo)),
  );

  expect(await inventory.files.listNames()).toContain(getStoredName(copy));
});

test.each([
  ['the device is offline', null],
  ['the download fails', () => Promise.reject(new Error('timeout'))],
])('reports a cloud-only photo when %s', async (_condition, download) => {
  const inventory = await createTestInventory();
  const photo = { ...(await createPhotoDraft(inventory)), ...CLOUD_ONLY };

  await expect(copyPhoto(inventory, photo, download)).rejects.toThrow(
    'the copy won’t have them',
  );
});
