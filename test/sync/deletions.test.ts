import { listAttachments } from '@data/attachments/attachmentRepository';
import { deleteEntry, listEntries } from '@data/maintenance/entryRepository';
import { listConflicts } from '@data/sync/conflicts';
import {
  discardDeletedThing,
  listDeletionOffers,
} from '@data/sync/deletionOffers';
import {
  lookUpThing,
  purgeThings,
  restoreThing,
} from '@data/things/deletedThings';
import { deleteThings } from '@data/things/deleteThings';
import { addEntry } from '@test/support/testInventory';

import { addPdf, addPhoto, editRecord, editThing } from './support/edits';
import { interceptNextRequest, runBeforeResponse } from './support/faults';
import { setUpServer, syncInOrder } from './support/setUpServer';
import type { TestDevice } from './support/TestDevice';

const { createPair, getDevApi } = setUpServer();

async function deletePermanently(device: TestDevice, thingId: string) {
  await deleteThings(device.inventory, [thingId], 'parent');
  await purgeThings(device.inventory, [thingId]);
  await device.sync();
}

async function listOfferedNames({ inventory }: TestDevice) {
  const things = await listDeletionOffers(inventory.database);
  return things.map(thing => thing.name);
}

describe('a device without changes', () => {
  test('learns of a purge that happened while it was offline, and drops the files', async () => {
    const { account, phone, tablet, drill } = await createPair();
    await addPhoto(tablet, drill.id);
    await syncInOrder(tablet, phone);
    await deleteThings(phone.inventory, [drill.id], 'parent');
    await phone.sync();
    await getDevApi().purgeDeletedRecords(account);

    await tablet.sync();

    expect(await lookUpThing(tablet.inventory.database, drill.id)).toEqual({
      status: 'purged',
    });
    expect(await tablet.inventory.files.listNames()).toEqual([]);
  });

  test('gets no offer for a deletion', async () => {
    const { phone, tablet, drill } = await createPair();
    await addEntry(tablet.inventory, drill.id);
    await syncInOrder(tablet, phone);
    await deleteThings(phone.inventory, [drill.id], 'parent');

    await syncInOrder(phone, tablet);

    expect(tablet.thingNames).toEqual([]);
    expect(await listOfferedNames(tablet)).toEqual([]);
  });

  test('does not purge by itself a Thing that another device restored', async () => {
    const { phone, tablet, drill } = await createPair();
    await deleteThings(phone.inventory, [drill.id], 'parent');
    await syncInOrder(phone, tablet);
    await restoreThing(phone.inventory, drill.id);
    await phone.sync();
    tablet.clockOffsetMs = 40 * 24 * 60 * 60_000;

    await tablet.launch();
    await syncInOrder(tablet, phone);

    expect(tablet.thingNames).toEqual(['Drill']);
    expect(phone.thingNames).toEqual(['Drill']);
  });
});

describe('a change to a Thing that was deleted elsewhere', () => {
  const CHANGES: Record<
    string,
    (device: TestDevice, id: string) => Promise<unknown>
  > = {
    edit: (device, id) => editThing(device, id, { notes: 'Oil it' }),
    entry: (device, id) => addEntry(device.inventory, id),
    file: (device, id) => addPdf(device, id),
  };

  test.each(Object.keys(CHANGES))(
    'is offered after a deletion: %s',
    async name => {
      const { phone, tablet, drill } = await createPair();
      phone.clockOffsetMs = 60_000;
      await CHANGES[name]!(tablet, drill.id);
      await deleteThings(phone.inventory, [drill.id], 'parent');

      await syncInOrder(phone, tablet);

      expect(await listOfferedNames(tablet)).toEqual(['Drill']);
    },
  );

  test.each(Object.keys(CHANGES))(
    'is offered after a purge: %s',
    async name => {
      const { phone, tablet, drill } = await createPair();
      await deletePermanently(phone, drill.id);
      await CHANGES[name]!(tablet, drill.id);

      const state = await tablet.sync();

      expect(await listOfferedNames(tablet)).toEqual(['Drill']);
      expect(state.status).toBe('synced');
    },
  );

  test('comes back with the entries and files that the device kept', async () => {
    const { phone, tablet, drill } = await createPair();
    await addEntry(tablet.inventory, drill.id, { title: 'New chuck' });
    await addPhoto(tablet, drill.id);
    await syncInOrder(tablet, phone);
    await deletePermanently(phone, drill.id);
    await editThing(tablet, drill.id, { notes: 'Oil it' });
    await tablet.sync();

    await restoreThing(tablet.inventory, drill.id);
    await syncInOrder(tablet, phone);

    const { database } = phone.inventory;
    expect(await phone.getThing(drill.id)).toMatchObject({
      notes: 'Oil it',
      deletedAt: null,
    });
    expect(await listEntries(database, drill.id)).toMatchObject([
      { title: 'New chuck' },
    ]);
    expect(await listAttachments(database, drill.id)).toMatchObject([
      { uploadState: 'uploaded' },
    ]);
  });

  test('keeps its entries and files when the purge arrives in a pull', async () => {
    const { phone, tablet, drill } = await createPair();
    await addEntry(tablet.inventory, drill.id);
    await addPdf(tablet, drill.id);
    await syncInOrder(tablet, phone);
    await deletePermanently(phone, drill.id);
    const edit = runBeforeResponse(() =>
      editThing(tablet, drill.id, { notes: 'Oil it' }),
    );
    await tablet.sync(interceptNextRequest('/sync/pull', edit));

    await restoreThing(tablet.inventory, drill.id);
    await syncInOrder(tablet, phone);

    const { database } = phone.inventory;
    expect(await listEntries(database, drill.id)).toHaveLength(1);
    expect(await listAttachments(database, drill.id)).toMatchObject([
      { uploadState: 'uploaded' },
    ]);
  });

  test('survives a purge that follows the unanswered offer', async () => {
    const { phone, tablet, drill } = await createPair();
    phone.clockOffsetMs = 60_000;
    await editThing(tablet, drill.id, { notes: 'Oil it' });
    await deleteThings(phone.inventory, [drill.id], 'parent');
    await syncInOrder(phone, tablet, phone);
    await purgeThings(phone.inventory, [drill.id]);
    await syncInOrder(phone, tablet);

    await restoreThing(tablet.inventory, drill.id);
    await syncInOrder(tablet, phone);

    expect(await listConflicts(phone.inventory)).toMatchObject([
      { differences: [{ label: 'Notes', losingText: 'Oil it' }] },
    ]);
  });

  test('leaves nothing on the device when it is discarded after a purge', async () => {
    const { phone, tablet, drill } = await createPair();
    await deletePermanently(phone, drill.id);
    await addPdf(tablet, drill.id);
    await tablet.sync();

    await discardDeletedThing(tablet.inventory, drill.id);
    const state = await tablet.sync();

    expect(state.unsyncedCount).toBe(0);
    expect(await tablet.getThing(drill.id)).toBeUndefined();
    expect(await tablet.inventory.files.listNames()).toEqual([]);
  });
});

test('an edit brings back an entry that was purged elsewhere', async () => {
  const { account, phone, tablet, drill } = await createPair();
  const entry = await addEntry(phone.inventory, drill.id);
  await syncInOrder(phone, tablet);
  await deleteEntry(phone.inventory, entry.id);
  await phone.sync();
  await getDevApi().purgeDeletedRecords(account);
  await editRecord(tablet, 'entries', entry.id, { title: 'New chuck' });

  await syncInOrder(tablet, phone);

  expect(await listEntries(phone.inventory.database, drill.id)).toMatchObject([
    { title: 'New chuck' },
  ]);
});

test("a permanent deletion yields to another device's edit that it never saw", async () => {
  const { phone, tablet, drill } = await createPair();
  await addEntry(tablet.inventory, drill.id);
  await syncInOrder(tablet, phone);
  await editThing(tablet, drill.id, { notes: 'Oil it' });
  await tablet.sync();

  await deletePermanently(phone, drill.id);

  expect(await phone.getThing(drill.id)).toMatchObject({
    notes: 'Oil it',
    deletedAt: null,
  });
  expect(await listEntries(phone.inventory.database, drill.id)).toHaveLength(1);
});

test.each([
  [
    'an entry',
    (device: TestDevice, id: string) => addEntry(device.inventory, id),
  ],
  ['a file', addPdf],
])(
  'a permanent deletion yields to %s that another device added',
  async (_, addRecord) => {
    const { phone, tablet, drill } = await createPair();
    const { id } = await addRecord(tablet, drill.id);
    await tablet.sync();

    await deletePermanently(phone, drill.id);

    const { database } = phone.inventory;
    expect(phone.thingNames).toEqual(['Drill']);
    expect([
      ...(await listEntries(database, drill.id)),
      ...(await listAttachments(database, drill.id)),
    ]).toMatchObject([{ id }]);
  },
);

test("a permanent deletion takes another device's entry that it has pulled", async () => {
  const { phone, tablet, drill } = await createPair();
  await addEntry(tablet.inventory, drill.id);
  await syncInOrder(tablet, phone);

  await deletePermanently(phone, drill.id);
  await tablet.sync();

  expect(await lookUpThing(tablet.inventory.database, drill.id)).toEqual({
    status: 'purged',
  });
});

describe("a permanent deletion takes the device's own unsynced edit of an entry", () => {
  async function createPairWithEntry() {
    const pair = await createPair();
    const entry = await addEntry(pair.phone.inventory, pair.drill.id);
    await pair.phone.sync();
    return { ...pair, entry };
  }

  test('that version 1.0 saved without priorWrites', async () => {
    const { phone, drill, entry } = await createPairWithEntry();
    await editRecord(phone, 'entries', entry.id, { title: 'New chuck' });
    await phone.inventory.database.executeBatch([
      { sql: 'UPDATE entries SET priorWrites = NULL' },
    ]);

    await deletePermanently(phone, drill.id);

    expect(await phone.getThing(drill.id)).toBeUndefined();
  });

  test('that is more saves ahead of the server than priorWrites holds', async () => {
    const { phone, drill, entry } = await createPairWithEntry();
    for (let index = 0; index < 51; index++) {
      await editRecord(phone, 'entries', entry.id, { title: `Edit ${index}` });
    }

    await deletePermanently(phone, drill.id);

    expect(await phone.getThing(drill.id)).toBeUndefined();
  });
});
