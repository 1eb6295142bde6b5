import { deleteEntry, listEntries } from '@data/maintenance/entryRepository';
import {
  dismissConflict,
  listConflicts,
  restoreConflict,
} from '@data/sync/conflicts';
import { deleteThings } from '@data/things/deleteThings';
import { addEntry } from '@test/support/testInventory';

import { editRecord, editThing } from './support/edits';
import { dropResponse, interceptNextRequest } from './support/faults';
import { setUpServer, syncInOrder } from './support/setUpServer';

const { createPair } = setUpServer();

/** Leaves two unsynced edits of the drill. The tablet's is the later one. */
async function createConcurrentEdits() {
  const pair = await createPair();
  pair.tablet.clockOffsetMs = 60_000;
  await editThing(pair.phone, pair.drill.id, { notes: 'Oil it' });
  await editThing(pair.tablet, pair.drill.id, { value: '80.00' });
  return pair;
}

async function createConflict() {
  const pair = await createConcurrentEdits();
  await syncInOrder(pair.phone, pair.tablet, pair.phone);
  const [conflict] = await listConflicts(pair.phone.inventory);
  return { ...pair, conflict: conflict! };
}

test.each(['phone', 'tablet'] as const)(
  'the later edit wins and both devices show the other when the %s syncs first',
  async firstName => {
    const pair = await createConcurrentEdits();
    const { phone, tablet, drill } = pair;

    await syncInOrder(pair[firstName], phone, tablet, phone);

    for (const device of [phone, tablet]) {
      expect(await device.getThing(drill.id)).toMatchObject({
        notes: null,
        value: '80.00',
      });
      expect(await listConflicts(device.inventory)).toMatchObject([
        {
          thingId: drill.id,
          title: 'Drill',
          differences: [
            { label: 'Notes', currentText: 'None', losingText: 'Oil it' },
            { label: 'Value', currentText: '$80.00', losingText: 'None (USD)' },
          ],
        },
      ]);
    }
  },
);

test('the losing edit survives a lost response, as one conflict', async () => {
  const { phone, tablet } = await createConcurrentEdits();
  await tablet.sync();
  await phone.sync(interceptNextRequest('/sync/push', dropResponse));

  await phone.sync();

  expect(await listConflicts(phone.inventory)).toHaveLength(1);
});

test('edits that follow each other do not conflict', async () => {
  const { phone, tablet, drill } = await createPair();
  await editThing(phone, drill.id, { notes: 'Oil it' });
  await syncInOrder(phone, tablet);
  await editThing(tablet, drill.id, { notes: 'Oiled' });

  await syncInOrder(tablet, phone);

  expect(await listConflicts(phone.inventory)).toEqual([]);
});

test('restoring chosen fields keeps the other fields and ends the conflict everywhere', async () => {
  const { phone, tablet, drill, conflict } = await createConflict();
  const notes = conflict.differences.filter(({ label }) => label === 'Notes');

  await restoreConflict(phone.inventory, conflict, notes);
  await syncInOrder(phone, tablet);

  expect(await tablet.getThing(drill.id)).toMatchObject({
    notes: 'Oil it',
    value: '80.00',
  });
  expect(await listConflicts(tablet.inventory)).toEqual([]);
});

test('a dismissal made offline reaches the other device', async () => {
  const { phone, tablet, conflict } = await createConflict();

  await dismissConflict(phone.inventory, conflict.id);
  await phone.launch();
  await syncInOrder(phone, tablet);

  expect(await listConflicts(phone.inventory)).toEqual([]);
  expect(await listConflicts(tablet.inventory)).toEqual([]);
});

test('a deletion that lost to a later edit can be carried out from its conflict', async () => {
  const { phone, tablet, drill } = await createPair();
  tablet.clockOffsetMs = 60_000;
  await deleteThings(phone.inventory, [drill.id], 'parent');
  await editThing(tablet, drill.id, { notes: 'Oil it' });
  await syncInOrder(phone, tablet, phone);
  const [conflict] = await listConflicts(phone.inventory);

  await restoreConflict(phone.inventory, conflict!);
  await syncInOrder(phone, tablet);

  expect(conflict?.differences[0]).toMatchObject({
    label: 'Status',
    losingText: 'Deleted',
  });
  expect(tablet.thingNames).toEqual([]);
});

test('an edited entry that lost to its deletion comes back from its conflict', async () => {
  const { phone, tablet, drill } = await createPair();
  const entry = await addEntry(phone.inventory, drill.id);
  await syncInOrder(phone, tablet);
  tablet.clockOffsetMs = 60_000;
  await editRecord(phone, 'entries', entry.id, { title: 'New chuck' });
  await deleteEntry(tablet.inventory, entry.id);
  await syncInOrder(tablet, phone);
  const [conflict] = await listConflicts(phone.inventory);

  await restoreConflict(phone.inventory, conflict!);
  await syncInOrder(phone, tablet);

  expect(await listEntries(tablet.inventory.database, drill.id)).toMatchObject([
    { title: 'New chuck' },
  ]);
});

test('more saves between two syncs than a history holds cause no conflict', async () => {
  const { phone, tablet, drill } = await createPair();
  for (const device of [phone, tablet]) {
    await device.sync();
    for (let saveCount = 0; saveCount < 60; saveCount++) {
      const { quantity } = (await device.getThing(drill.id))!;
      await editThing(device, drill.id, { quantity: quantity + 1 });
    }
    await device.sync();
  }

  await phone.sync();

  expect(await phone.getThing(drill.id)).toMatchObject({ quantity: 121 });
  expect(await listConflicts(phone.inventory)).toEqual([]);
});
