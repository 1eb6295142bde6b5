import { selectRecords } from '@data/database/selectRecords';
import { saveTagLink } from '@data/tags/tagLinks';
import { deleteThings } from '@data/things/deleteThings';
import { moveThings } from '@data/things/moveThings';
import { addThing } from '@test/support/testInventory';

import { editThing } from './support/edits';
import { setUpServer, syncInOrder } from './support/setUpServer';

const DAY_MS = 24 * 60 * 60_000;

const { createAccount, createDevice, createPair } = setUpServer();

describe('clocks', () => {
  test("a stamp from a clock a day ahead is replaced with the server's time", async () => {
    const device = await createDevice();
    device.clockOffsetMs = DAY_MS;
    const tent = await addThing(device.inventory, 'Tent');

    const state = await device.signIn(await createAccount());

    const { createdAt, updatedAt } = (await device.getThing(tent.id))!;
    expect(state).toMatchObject({ status: 'synced', unsyncedCount: 0 });
    expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
    expect(createdAt).toBe(updatedAt);
  });

  test('a stamp that cannot be corrected is flagged instead of being sent forever', async () => {
    const { phone, drill } = await createPair();
    const tomorrow = new Date(Date.now() + DAY_MS).toISOString();
    await phone.inventory.runTransaction(transaction =>
      transaction.putRecord('things', {
        ...drill,
        updatedAt: tomorrow,
        baseUpdatedAt: tomorrow,
      }),
    );

    expect(await phone.sync()).toMatchObject({
      status: 'error',
      refusedCount: 1,
    });
  });

  test('a later edit wins from a clock that is a day behind', async () => {
    const { phone, tablet, drill } = await createPair();
    tablet.clockOffsetMs = -DAY_MS;
    await editThing(phone, drill.id, { name: 'Earlier' });
    await tablet.sync();
    await phone.sync();
    tablet.clockOffsetMs += 60_000;
    await editThing(tablet, drill.id, { name: 'Later' });

    await syncInOrder(tablet, phone);

    expect(phone.thingNames).toEqual(['Later']);
  });
});

describe('the tree and tags', () => {
  test('two moves that form a cycle end in the same valid tree on both devices', async () => {
    const { phone, tablet } = await createPair();
    const box = await addThing(phone.inventory, 'Box', { kind: 'container' });
    const bag = await addThing(phone.inventory, 'Bag', { kind: 'container' });
    await syncInOrder(phone, tablet);
    tablet.clockOffsetMs = 60_000;
    await moveThings(phone.inventory, [box.id], bag.id);
    await moveThings(tablet.inventory, [bag.id], box.id);

    await syncInOrder(tablet, phone, tablet);

    for (const { inventory } of [phone, tablet]) {
      expect(inventory.catalog.formatPath(box.id)).toBe('Bag › Box');
      expect(inventory.catalog.getThing(bag.id)?.parentId).toBeNull();
    }
  });

  test('a Thing put into a container that was deleted elsewhere moves to its space', async () => {
    const { phone, tablet, drill } = await createPair();
    const garage = await addThing(phone.inventory, 'Garage', { kind: 'space' });
    const box = await addThing(phone.inventory, 'Box', {
      kind: 'container',
      parentId: garage.id,
    });
    await syncInOrder(phone, tablet);
    await deleteThings(phone.inventory, [box.id], 'parent');
    await moveThings(tablet.inventory, [drill.id], box.id);

    await syncInOrder(phone, tablet);

    expect(await tablet.getThing(drill.id)).toMatchObject({
      parentId: garage.id,
    });
  });

  test('the newest link of a tag wins', async () => {
    const { phone, tablet, drill } = await createPair();
    const tent = await addThing(tablet.inventory, 'Tent');
    tablet.clockOffsetMs = 60_000;
    await saveTagLink(phone.inventory, { tagUid: '04A1', thingId: drill.id });
    await saveTagLink(tablet.inventory, { tagUid: '04A1', thingId: tent.id });

    await syncInOrder(tablet, phone);

    const links = await selectRecords(
      phone.inventory.database,
      'tagLinks',
      'WHERE deletedAt IS NULL',
    );
    expect(links).toMatchObject([{ thingId: tent.id }]);
  });
});
