import { screen, waitFor } from '@testing-library/react-native';

import type { Inventory } from '@data/inventory/Inventory';
import { lookUpThing } from '@data/things/deletedThings';
import { deleteThings } from '@data/things/deleteThings';
import { pressControl, pressTab, renderApp } from '@test/support/renderApp';
import { addThing, createTestInventory } from '@test/support/testInventory';

let inventory: Inventory;
let thingId: string;

beforeEach(async () => {
  inventory = await createTestInventory();
  const garage = await addThing(inventory, 'Garage', { kind: 'space' });
  thingId = (await addThing(inventory, 'Drill', { parentId: garage.id })).id;
  await deleteThings(inventory, [thingId], 'parent');
});

async function openRecentlyDeleted() {
  const app = await renderApp({ inventory });
  await pressTab('Settings');
  await pressControl(/^Recently deleted/);
  return app;
}

test('shows the days that are left', async () => {
  await openRecentlyDeleted();

  expect(await screen.findByText('30 days left')).toBeOnTheScreen();
});

test('restores a Thing and says where it is', async () => {
  await openRecentlyDeleted();

  await pressControl('Restore Drill');

  expect(
    await screen.findByText('Restored “Drill” to Garage'),
  ).toBeOnTheScreen();
});

test('opens Plans when a restore would exceed the Thing limit', async () => {
  await inventory.runTransaction(transaction =>
    transaction.setMetadata({ thingLimit: 1 }),
  );
  const { navigation } = await openRecentlyDeleted();

  await pressControl('Restore Drill');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Plans'));
  expect(inventory.catalog.getThing(thingId)).toBeUndefined();
});

test('deletes permanently after confirmation', async () => {
  await openRecentlyDeleted();

  await pressControl('Delete Drill permanently');
  await pressControl('Delete permanently');

  await screen.findByText('Nothing deleted');
  expect(await lookUpThing(inventory.database, thingId)).toEqual({
    status: 'purged',
  });
});

test('keeps the Things when the confirmation is cancelled', async () => {
  await openRecentlyDeleted();

  await pressControl('Delete all permanently');
  await pressControl('Cancel');

  expect(await lookUpThing(inventory.database, thingId)).toMatchObject({
    status: 'deleted',
  });
});
