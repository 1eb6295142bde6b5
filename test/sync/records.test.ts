import { listEntries } from '@data/maintenance/entryRepository';
import { listRefusedRecords } from '@data/sync/syncProblems';
import { findLinkOfThing, saveTagLink } from '@data/tags/tagLinks';
import { moveThings } from '@data/things/moveThings';
import { addEntry, addThing } from '@test/support/testInventory';

import { addThings, editThing } from './support/edits';
import {
  dropRequest,
  dropResponse,
  interceptNextRequest,
  runBeforeResponse,
} from './support/faults';
import { setUpServer, syncInOrder } from './support/setUpServer';

const { createDevice, createPair } = setUpServer();

describe('first sync', () => {
  test('a second device receives Things, positions, entries and tag links', async () => {
    const { phone, tablet, drill } = await createPair();
    const geoPoint = {
      lat: 52.52,
      lng: 13.405,
      accuracyM: 8,
      address: 'Berlin',
      capturedAt: drill.createdAt,
    };
    await editThing(phone, drill.id, { geoPoint, value: '7.45' });
    await addEntry(phone.inventory, drill.id, { title: 'New brushes' });
    await saveTagLink(phone.inventory, { tagUid: '04A1', thingId: drill.id });

    await syncInOrder(phone, tablet);

    const { database } = tablet.inventory;
    expect(await tablet.getThing(drill.id)).toEqual(
      await phone.getThing(drill.id),
    );
    expect(await tablet.getThing(drill.id)).toMatchObject({
      geoPoint,
      value: '7.45',
    });
    expect(await listEntries(database, drill.id)).toMatchObject([
      { title: 'New brushes' },
    ]);
    expect(await findLinkOfThing(database, drill.id)).toMatchObject({
      tagUid: '04A1',
    });
  });

  test("a guest's Things merge with the account's", async () => {
    const { account, phone } = await createPair();
    const guest = await createDevice();
    await addThing(guest.inventory, 'Tent');

    await guest.signIn(account);
    await phone.sync();

    expect(guest.thingNames).toEqual(['Drill', 'Tent']);
    expect(phone.thingNames).toEqual(['Drill', 'Tent']);
  });

  test('a guest sends nothing', async () => {
    const guest = await createDevice();
    await addThing(guest.inventory, 'Tent');

    const state = await guest.sync();

    expect(state.status).toBe('localOnly');
    expect(guest.requests).toEqual([]);
  });
});

describe('batches and pages', () => {
  test('a parent goes up before the children that were created ahead of it', async () => {
    const { phone } = await createPair({ plan: 'plus' });
    const items = await addThings(phone, 1_100);
    const box = await addThing(phone.inventory, 'Box', { kind: 'container' });
    await moveThings(
      phone.inventory,
      items.map(item => item.id),
      box.id,
    );
    phone.requests.length = 0;

    const state = await phone.sync();

    expect(state).toMatchObject({ status: 'synced', unsyncedCount: 0 });
    expect(phone.listRequests('/sync/push')).toHaveLength(2);
  });

  test('long records go up in batches of about a megabyte', async () => {
    const { phone } = await createPair({ plan: 'plus' });
    for (let index = 0; index < 60; index++) {
      await addThing(phone.inventory, 'Diary', { notes: 'x'.repeat(20_000) });
    }
    phone.requests.length = 0;

    const state = await phone.sync();

    expect(state.unsyncedCount).toBe(0);
    expect(phone.listRequests('/sync/push')).toHaveLength(2);
  });

  test('a record that makes the server refuse a whole batch is isolated', async () => {
    const { phone, tablet } = await createPair();
    const tent = await addThing(phone.inventory, 'Tent');
    await phone.inventory.runTransaction(transaction =>
      transaction.putRecord('things', { ...tent, id: 'malformed' }),
    );

    const state = await phone.sync();
    await tablet.sync();

    expect(state).toMatchObject({ status: 'error', refusedCount: 1 });
    expect(tablet.thingNames).toEqual(['Drill', 'Tent']);
  });

  test('an interrupted push keeps the results of its earlier batches', async () => {
    const { phone } = await createPair({ plan: 'plus' });
    await addThings(phone, 1_100);

    const state = await phone.sync(
      interceptNextRequest('/sync/push', dropRequest, 1),
    );

    expect(state.unsyncedCount).toBe(100);
  });

  test('an interrupted pull continues after its last stored page', async () => {
    const { phone, tablet } = await createPair({ plan: 'plus' });
    await addThings(phone, 2_100);
    await phone.sync();
    await tablet.sync(interceptNextRequest('/sync/pull', dropRequest, 1));
    const storedCount = tablet.inventory.catalog.thingCount;
    await tablet.launch();
    tablet.requests.length = 0;

    await tablet.sync();

    expect(storedCount).toBe(2_001);
    expect(tablet.requests).toHaveLength(1);
    expect(tablet.inventory.catalog.thingCount).toBe(2_101);
  });

  test('a page that a full disk refuses is pulled again', async () => {
    const { phone, tablet } = await createPair();
    await addThing(phone.inventory, 'Tent');
    await phone.sync();
    tablet.isDiskFull = true;
    const failed = await tablet.sync();
    tablet.isDiskFull = false;

    await tablet.sync();

    expect(failed).toMatchObject({
      status: 'error',
      errorMessage: expect.stringContaining('out of storage'),
    });
    expect(tablet.thingNames).toEqual(['Drill', 'Tent']);
  });
});

describe('pending edits', () => {
  test('a push whose response was lost is repeated without effect', async () => {
    const { phone, tablet, drill } = await createPair();
    await editThing(phone, drill.id, { name: 'Hammer drill' });
    const failed = await phone.sync(
      interceptNextRequest('/sync/push', dropResponse),
    );
    await tablet.sync();
    const { version } = (await tablet.getThing(drill.id))!;

    await phone.sync();

    expect(failed).toMatchObject({ status: 'offline', unsyncedCount: 1 });
    expect(await phone.getThing(drill.id)).toMatchObject({
      version,
      isPending: false,
    });
  });

  test('an edit during a push reaches the other device', async () => {
    const { phone, tablet, drill } = await createPair();
    await editThing(phone, drill.id, { name: 'First' });
    const editAgain = runBeforeResponse(() =>
      editThing(phone, drill.id, { name: 'Second' }),
    );

    await phone.sync(interceptNextRequest('/sync/push', editAgain));
    await tablet.sync();

    expect(phone.thingNames).toEqual(['Second']);
    expect(tablet.thingNames).toEqual(['Second']);
  });

  test('a pull does not overwrite an edit made while it ran', async () => {
    const { phone, tablet, drill } = await createPair();
    await editThing(tablet, drill.id, { name: 'From the tablet' });
    await tablet.sync();
    const edit = runBeforeResponse(() =>
      editThing(phone, drill.id, { name: 'From the phone' }),
    );

    await phone.sync(interceptNextRequest('/sync/pull', edit));

    expect(phone.thingNames).toEqual(['From the phone']);
  });

  test('one sync runs at a time', async () => {
    const { phone, drill } = await createPair();
    await editThing(phone, drill.id, { name: 'Hammer drill' });
    phone.requests.length = 0;

    phone.network.setConnected(true);
    await Promise.all([phone.client.syncNow(), phone.client.syncNow()]);

    expect(phone.listRequests('/sync/push')).toHaveLength(1);
  });

  test('a refused record is flagged and does not block the others', async () => {
    const { phone, tablet, drill } = await createPair();
    await phone.inventory.runTransaction(transaction =>
      transaction.putRecord('things', { ...drill, quantity: 0 }),
    );
    await addThing(phone.inventory, 'Tent');

    const state = await phone.sync();
    await tablet.sync();

    expect(state).toMatchObject({ status: 'error', refusedCount: 1 });
    expect(await listRefusedRecords(phone.inventory.database)).toMatchObject([
      { thingId: drill.id, title: 'Drill' },
    ]);
    expect(tablet.thingNames).toContain('Tent');
  });
});
