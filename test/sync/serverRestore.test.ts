import { listConflicts } from '@data/sync/conflicts';
import { lookUpThing, purgeThings } from '@data/things/deletedThings';
import { deleteThings } from '@data/things/deleteThings';
import { addThing } from '@test/support/testInventory';

import { addPdf, editThing } from './support/edits';
import { setUpServer, syncInOrder } from './support/setUpServer';

const { createPair, getDevApi } = setUpServer();

async function createBackedUpPair() {
  const pair = await createPair();
  await getDevApi().backUpAccount(pair.account);
  return {
    ...pair,
    restoreServer: () => getDevApi().restoreAccount(pair.account),
  };
}

test('records from after the backup return with their original stamps', async () => {
  const { phone, tablet, restoreServer } = await createBackedUpPair();
  const tent = await addThing(phone.inventory, 'Tent');
  await phone.sync();
  await restoreServer();

  await syncInOrder(phone, tablet);

  const { writeId, updatedAt } = tent;
  expect(await tablet.getThing(tent.id)).toMatchObject({ writeId, updatedAt });
});

test("a stale device's copy neither wins nor conflicts", async () => {
  const { phone, tablet, drill, restoreServer } = await createBackedUpPair();
  await editThing(phone, drill.id, { name: 'Hammer drill' });
  await phone.sync();
  await restoreServer();

  await syncInOrder(phone, tablet);

  expect(tablet.thingNames).toEqual(['Hammer drill']);
  expect(await listConflicts(tablet.inventory)).toEqual([]);
});

test.each(['phone', 'tablet'] as const)(
  'an acknowledged edit that loses to a pending one is kept when the %s syncs first',
  async firstName => {
    const pair = await createBackedUpPair();
    const { phone, tablet, drill } = pair;
    tablet.clockOffsetMs = 60_000;
    await editThing(phone, drill.id, { name: 'Acknowledged' });
    await phone.sync();
    await editThing(tablet, drill.id, { name: 'Pending' });
    await pair.restoreServer();

    await syncInOrder(pair[firstName], phone, tablet, phone);

    expect(await listConflicts(phone.inventory)).toMatchObject([
      { differences: [{ currentText: 'Pending', losingText: 'Acknowledged' }] },
    ]);
  },
);

test('of two edits that were each acknowledged before a restore, the later wins', async () => {
  const { phone, tablet, drill, restoreServer } = await createBackedUpPair();
  await editThing(phone, drill.id, { name: 'Before the first restore' });
  await phone.sync();
  await restoreServer();
  tablet.clockOffsetMs = 60_000;
  await editThing(tablet, drill.id, { name: 'Before the second restore' });
  await tablet.sync();
  await restoreServer();

  await syncInOrder(tablet, phone);

  expect(phone.thingNames).toEqual(['Before the second restore']);
});

test('a Thing that was purged after the backup stays purged', async () => {
  const { phone, tablet, drill, restoreServer } = await createBackedUpPair();
  await deleteThings(phone.inventory, [drill.id], 'parent');
  await purgeThings(phone.inventory, [drill.id]);
  await phone.sync();
  await restoreServer();

  await syncInOrder(tablet, phone, tablet);

  expect(await lookUpThing(tablet.inventory.database, drill.id)).toEqual({
    status: 'purged',
  });
});

test('a device without the file reclaims it from the storage', async () => {
  const { phone, tablet, drill, restoreServer } = await createBackedUpPair();
  const manual = await addPdf(phone, drill.id);
  await syncInOrder(phone, tablet);
  await restoreServer();

  await tablet.runOnline(() => tablet.client.downloadCloudOnlyFiles());

  expect(await tablet.getAttachment(manual.id)).toMatchObject({
    hasFile: true,
    uploadState: 'uploaded',
  });
});
