import { listConflicts } from '@data/sync/conflicts';
import { listDeletionOffers } from '@data/sync/deletionOffers';
import {
  lookUpThing,
  purgeThings,
  restoreThing,
} from '@data/things/deletedThings';
import { deleteThings } from '@data/things/deleteThings';
import { addEntry, addThing } from '@test/support/testInventory';

import { addPdf, editThing } from './support/edits';
import { dropRequest } from './support/faults';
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

describe('an edit that was acknowledged before the first of two restores', () => {
  const EXPECTED_CONFLICTS = [
    { differences: [{ currentText: 'Second', losingText: 'First' }] },
  ];

  async function editAroundRestore() {
    const pair = await createBackedUpPair();
    const { phone, tablet, drill } = pair;
    await editThing(phone, drill.id, { name: 'First' });
    await phone.sync();
    await pair.restoreServer();
    tablet.clockOffsetMs = 60_000;
    await editThing(tablet, drill.id, { name: 'Second' });
    await tablet.sync();
    return pair;
  }

  test.each(['phone', 'tablet'] as const)(
    'is kept as a conflict when the %s syncs first',
    async firstName => {
      const pair = await editAroundRestore();
      const { phone, tablet } = pair;
      await pair.restoreServer();

      await syncInOrder(pair[firstName], phone, tablet, phone);

      expect(await listConflicts(phone.inventory)).toMatchObject(
        EXPECTED_CONFLICTS,
      );
    },
  );

  test('is kept as a conflict when the second backup has the later edit', async () => {
    const { account, phone, restoreServer } = await editAroundRestore();
    await getDevApi().backUpAccount(account);
    await restoreServer();

    await phone.sync();

    expect(await listConflicts(phone.inventory)).toMatchObject(
      EXPECTED_CONFLICTS,
    );
  });
});

test('a copy that later edits started from causes no conflict', async () => {
  const { phone, tablet, drill, restoreServer } = await createBackedUpPair();
  await editThing(phone, drill.id, { name: 'Hammer drill' });
  await syncInOrder(phone, tablet);
  await editThing(tablet, drill.id, { notes: 'Oil it' });
  await restoreServer();
  await tablet.sync();
  await editThing(tablet, drill.id, { serial: 'HD-18' });

  await syncInOrder(tablet, phone);

  expect(await listConflicts(phone.inventory)).toEqual([]);
});

describe('a conflict from after the backup', () => {
  async function editOnBothDevices() {
    const pair = await createBackedUpPair();
    const { phone, tablet, drill } = pair;
    phone.clockOffsetMs = 60_000;
    await editThing(tablet, drill.id, { name: 'Loser' });
    await editThing(phone, drill.id, { name: 'Winner' });
    await phone.sync();
    return pair;
  }

  test('returns to the server and reaches the other device', async () => {
    const { phone, tablet, restoreServer } = await editOnBothDevices();
    await tablet.sync();
    await restoreServer();

    await syncInOrder(tablet, phone);

    expect(await listConflicts(phone.inventory)).toMatchObject([
      { differences: [{ losingText: 'Loser' }] },
    ]);
  });

  test('is offered when a device that never had it purges the Thing', async () => {
    const { phone, tablet, drill, restoreServer } = await editOnBothDevices();
    await tablet.sync();
    await restoreServer();
    await deleteThings(phone.inventory, [drill.id], 'parent');
    await purgeThings(phone.inventory, [drill.id]);
    await syncInOrder(phone, tablet);

    await restoreThing(tablet.inventory, drill.id);
    await syncInOrder(tablet, phone);

    expect(await listConflicts(phone.inventory)).toMatchObject([
      { differences: [{ losingText: 'Loser' }] },
    ]);
  });

  test('survives when no device pulled it', async () => {
    const { tablet, restoreServer } = await editOnBothDevices();
    await tablet.sync((request, send) =>
      request.url === '/sync/pull' ? dropRequest(request, send) : send(),
    );
    await restoreServer();

    await tablet.sync();

    expect(await listConflicts(tablet.inventory)).toMatchObject([
      { differences: [{ losingText: 'Loser' }] },
    ]);
  });
});

test('an entry that the server forgot is offered when its Thing is purged', async () => {
  const { phone, tablet, drill, restoreServer } = await createBackedUpPair();
  await addEntry(tablet.inventory, drill.id);
  await tablet.sync();
  await restoreServer();
  await deleteThings(phone.inventory, [drill.id], 'parent');
  await purgeThings(phone.inventory, [drill.id]);

  await syncInOrder(phone, tablet);

  expect(await listDeletionOffers(tablet.inventory.database)).toMatchObject([
    { id: drill.id },
  ]);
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
