import { v4 as createUuid } from 'uuid';

import { deleteThings } from '@data/things/deleteThings';
import {
  addThing,
  createPhotoDraft,
  createTestInventory,
} from '@test/support/testInventory';

import {
  addAttachments,
  deleteAttachments,
  listAttachments,
} from './attachmentRepository';

async function createThingWithPhotos(photoCount: number) {
  const inventory = await createTestInventory();
  const { id } = await addThing(inventory, 'Drill');
  const photo = await createPhotoDraft(inventory);
  const copies = Array.from({ length: photoCount - 1 }, () => ({
    ...photo,
    id: createUuid(),
  }));
  await addAttachments(inventory, id, [photo, ...copies]);
  return { inventory, id, photo };
}

test('a 31st photo is rejected', async () => {
  const { inventory, id } = await createThingWithPhotos(30);

  await expect(
    addAttachments(inventory, id, [await createPhotoDraft(inventory)]),
  ).rejects.toThrow('A Thing holds up to 30 photos.');
});

test('adding the same draft twice stores it once', async () => {
  const { inventory, id, photo } = await createThingWithPhotos(1);

  await addAttachments(inventory, id, [photo]);

  expect(await listAttachments(inventory.database, id)).toHaveLength(1);
});

test('deleting an attachment deletes its files', async () => {
  const { inventory, photo } = await createThingWithPhotos(1);

  await deleteAttachments(inventory, [photo.id]);

  expect(await inventory.files.listNames()).toEqual([]);
});

test('a deleted Thing takes no attachments', async () => {
  const { inventory, id } = await createThingWithPhotos(1);
  await deleteThings(inventory, [id], 'parent');

  await expect(
    addAttachments(inventory, id, [await createPhotoDraft(inventory)]),
  ).rejects.toThrow('This Thing was deleted');
});
