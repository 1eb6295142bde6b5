import { act, screen, waitFor } from '@testing-library/react-native';

import {
  claimInventory,
  releaseInventory,
  wipeInventory,
} from '@data/account/ownership';
import { listAttachments } from '@data/attachments/attachmentRepository';
import { selectRecords } from '@data/database/selectRecords';
import { cleanUpInventory } from '@data/inventory/cleanUpInventory';
import { type Inventory, openInventory } from '@data/inventory/Inventory';
import { deleteThings } from '@data/things/deleteThings';
import { saveThing } from '@data/things/saveThing';
import { createAccount } from '@test/support/createAccount';
import { readThing, typeText, waitForThing } from '@test/support/editor';
import { pressControl, renderApp } from '@test/support/renderApp';
import {
  addThing,
  createJpeg,
  createSourceFile,
  createTestInventory,
} from '@test/support/testInventory';

function waitForWrites(inventory: Inventory) {
  return act(() => inventory.runTransaction(() => undefined));
}

/** Unmounts the app without closing its screens, and launches it on the same database. */
async function relaunchApp(previous: Inventory) {
  await waitForWrites(previous);
  screen.unmount();
  await waitForWrites(previous);
  const inventory = await openInventory(previous);
  await cleanUpInventory(inventory);
  await renderApp({ inventory });
  return inventory;
}

/** Leaves the editor of a new Thing open, with a name and a photo. */
async function startDrill() {
  const { inventory, services } = await renderApp({ route: ['ThingEditor'] });
  await typeText('Name', 'Drill');
  services.photoLibrary.selection = [
    await createSourceFile(inventory.files, 'drill.jpg', await createJpeg()),
  ];
  await pressControl('Library');
  await screen.findByLabelText('Remove photo 1');
  return inventory;
}

test('a new Thing survives a relaunch, with its photo', async () => {
  const inventory = await relaunchApp(await startDrill());

  await pressControl('Continue');
  await pressControl('Save');

  const { id } = await waitForThing(inventory, 'Drill');
  expect(await listAttachments(inventory.database, id)).toHaveLength(1);
  expect(await inventory.files.listNames()).toHaveLength(2);
});

/** Edits a stored Thing's notes, and relaunches before saving. */
async function interruptEdit() {
  const previous = await createTestInventory();
  const thing = await addThing(previous, 'Drill');
  await renderApp({
    inventory: previous,
    route: ['ThingEditor', { thingId: thing.id }],
  });
  await typeText('Notes', 'Oil it');
  return { thing, inventory: await relaunchApp(previous) };
}

test('the offer warns when the Thing has changed since', async () => {
  const { inventory, thing } = await interruptEdit();
  await screen.findByText('Holdall closed while you were editing.');

  await act(() =>
    saveThing(inventory, { id: thing.id, fields: { ...thing, notes: 'Sold' } }),
  );

  expect(await screen.findByText(/^It has changed since/)).toBeOnTheScreen();
});

test('the offer warns when the Thing has been deleted since', async () => {
  const { inventory, thing } = await interruptEdit();

  await act(() => deleteThings(inventory, [thing.id], 'parent'));

  expect(await screen.findByText(/^It has been deleted/)).toBeOnTheScreen();
});

test('a restored edit keeps a change that was synced meanwhile', async () => {
  const { inventory, thing } = await interruptEdit();
  await act(() =>
    saveThing(inventory, { id: thing.id, fields: { ...thing, serial: 'D-1' } }),
  );

  await pressControl('Continue');
  await pressControl('Save');

  await waitForWrites(inventory);
  expect(await readThing(inventory, thing.id)).toMatchObject({
    notes: 'Oil it',
    serial: 'D-1',
  });
});

test('a maintenance entry survives a relaunch', async () => {
  const previous = await createTestInventory();
  const { id: thingId } = await addThing(previous, 'Drill');
  await renderApp({ inventory: previous, route: ['EntryEditor', { thingId }] });
  await typeText('Title', 'New brushes');
  const inventory = await relaunchApp(previous);

  await pressControl('Continue');
  await pressControl('Save');

  await waitForWrites(inventory);
  expect(await selectRecords(inventory.database, 'entries', '')).toMatchObject([
    { thingId, title: 'New brushes' },
  ]);
});

test('an unfinished Thing of Rapid add is offered', async () => {
  const { inventory } = await renderApp({
    route: ['RapidAdd', { parentId: null }],
  });
  await typeText('Name', 'Awl');

  await relaunchApp(inventory);

  expect(await screen.findByText('“Awl” isn’t saved yet')).toBeOnTheScreen();
});

test('saving removes the autosave', async () => {
  const inventory = await startDrill();

  await pressControl('Save');

  await waitFor(() => expect(inventory.metadata.autosaves).toEqual([]));
});

test.each([
  [
    'discarding in the editor',
    async (inventory: Inventory) => {
      await pressControl('Cancel');
      await pressControl('Discard changes');
      return inventory;
    },
  ],
  [
    'discarding after a relaunch',
    async (previous: Inventory) => {
      const inventory = await relaunchApp(previous);
      await pressControl('Discard');
      await pressControl('Discard changes');
      return inventory;
    },
  ],
  [
    'a wipe',
    async (previous: Inventory) => {
      const inventory = await relaunchApp(previous);
      await act(() => wipeInventory(inventory));
      return inventory;
    },
  ],
])('%s removes the autosave and its photo', async (_name, removeAutosave) => {
  const inventory = await removeAutosave(await startDrill());

  await waitFor(async () =>
    expect(await inventory.files.listNames()).toEqual([]),
  );
  expect((await openInventory(inventory)).metadata.autosaves).toEqual([]);
});

function signInAs(inventory: Inventory, userId: string) {
  return claimInventory(inventory, createAccount(userId));
}

test.each([
  [
    'a merge into another account',
    (inventory: Inventory) => signInAs(inventory, 'second-user'),
  ],
  ['deleting the account and keeping its data', releaseInventory],
])('the autosave and its photo survive %s', async (_name, leaveAccount) => {
  const inventory = await relaunchApp(await startDrill());
  await act(() => signInAs(inventory, 'first-user'));

  await act(() => leaveAccount(inventory));
  await relaunchApp(inventory);
  await pressControl('Continue');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Drill');
  expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
});
