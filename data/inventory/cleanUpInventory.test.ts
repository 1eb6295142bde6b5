import { addAttachments } from '@data/attachments/attachmentRepository';
import { getStoredNames } from '@data/records/attachment';
import { lookUpThing } from '@data/things/deletedThings';
import { deleteThings } from '@data/things/deleteThings';
import {
  addThing,
  createPhotoDraft,
  createTestInventory,
} from '@test/support/testInventory';

import { cleanUpInventory } from './cleanUpInventory';

const DAY_MS = 86_400_000;

async function createThingDeletedDaysAgo(dayCount: number) {
  let time = Date.now() - dayCount * DAY_MS;
  const inventory = await createTestInventory({ getTime: () => time });
  const { id } = await addThing(inventory, 'Drill');
  await addAttachments(inventory, id, [await createPhotoDraft(inventory)]);
  await deleteThings(inventory, [id], 'parent');
  time = Date.now();
  return { inventory, id };
}

test.each([
  [29, 'deleted', 2],
  [31, 'purged', 0],
])(
  "a guest's Thing deleted %i days ago is %s and has %i files",
  async (dayCount, status, fileCount) => {
    const { inventory, id } = await createThingDeletedDaysAgo(dayCount);

    await cleanUpInventory(inventory);

    expect(await lookUpThing(inventory.database, id)).toMatchObject({ status });
    expect(await inventory.files.listNames()).toHaveLength(fileCount);
  },
);

test("an account's deleted Thing waits for the server's purge", async () => {
  const { inventory, id } = await createThingDeletedDaysAgo(31);
  await inventory.runTransaction(transaction =>
    transaction.setMetadata({ ownerId: 'owner' }),
  );

  await cleanUpInventory(inventory);

  expect((await lookUpThing(inventory.database, id)).status).toBe('deleted');
});

test('only the files of an unsaved draft are removed', async () => {
  const inventory = await createTestInventory();
  const { id } = await addThing(inventory, 'Drill');
  const saved = await createPhotoDraft(inventory);
  await addAttachments(inventory, id, [saved]);
  await createPhotoDraft(inventory);

  await cleanUpInventory(inventory);

  expect((await inventory.files.listNames()).sort()).toEqual(
    getStoredNames(saved),
  );
});
