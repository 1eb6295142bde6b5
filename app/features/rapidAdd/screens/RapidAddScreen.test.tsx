import { act, screen, waitFor } from '@testing-library/react-native';

import { listAttachments } from '@data/attachments/attachmentRepository';
import { createTestServices } from '@test/support/createTestServices';
import {
  createInventoryOfSize,
  typeText,
  waitForThing,
} from '@test/support/editor';
import { createGarage } from '@test/support/garage';
import { pressControl, renderApp } from '@test/support/renderApp';
import { createTestInventory } from '@test/support/testInventory';

async function addPhotographedThing(name: string) {
  await pressControl('Take photo');
  await typeText('Name', name);
  await pressControl('Next');
}

test('each Thing goes in the parent with only its own photo', async () => {
  const { inventory, box } = await createGarage();
  await renderApp({ inventory, route: ['RapidAdd', { parentId: box.id }] });
  await addPhotographedThing('Saw');
  await screen.findByRole('button', { name: 'Edit Saw' });

  await addPhotographedThing('File');

  for (const name of ['Saw', 'File']) {
    const thing = await waitForThing(inventory, name);
    expect(thing.parentId).toBe(box.id);
    expect(await listAttachments(inventory.database, thing.id)).toHaveLength(1);
  }
});

test('names can be added when camera access is denied', async () => {
  const inventory = await createTestInventory();
  const services = createTestServices(inventory);
  services.camera.access = 'denied';
  await renderApp({
    inventory,
    services,
    route: ['RapidAdd', { parentId: null }],
  });
  await typeText('Name', 'Saw');

  await pressControl('Next');

  expect(
    await screen.findByRole('button', { name: 'Edit Saw' }),
  ).toBeOnTheScreen();
});

test('the Thing limit keeps the name and the photo', async () => {
  const inventory = await createInventoryOfSize(50);
  const { navigation } = await renderApp({
    inventory,
    route: ['RapidAdd', { parentId: null }],
  });
  await addPhotographedThing('Saw');
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Plans'));

  await act(async () => navigation.goBack());

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Saw');
  expect(
    screen.getByRole('button', { name: 'Remove the last photo' }),
  ).toBeOnTheScreen();
  expect(inventory.catalog.thingCount).toBe(50);
});
