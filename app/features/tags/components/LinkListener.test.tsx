import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Inventory } from '@data/inventory/Inventory';
import { SCHEDULE_URL } from '@data/reminders/planReminders';
import { createThingUrl } from '@data/tags/thingLinks';
import {
  createTestServices,
  type TestServices,
} from '@test/support/createTestServices';
import { pressControl, renderApp } from '@test/support/renderApp';
import { addThing, createTestInventory } from '@test/support/testInventory';

let inventory: Inventory;
let services: TestServices;
let drillUrl: string;

beforeEach(async () => {
  inventory = await createTestInventory();
  services = createTestServices(inventory);
  drillUrl = createThingUrl((await addThing(inventory, 'Drill')).id, null);
});

function receiveUrl(url: string) {
  return act(async () => services.links.receiveUrl(url));
}

function findDetail() {
  return screen.findByRole('heading', { name: 'Drill' });
}

test('a launch URL opens its Thing above Home', async () => {
  services.links.initialUrl = drillUrl;
  const { navigation } = await renderApp({ inventory, services });
  await findDetail();

  await pressControl('Back');

  expect(navigation.getCurrentRoute()?.name).toBe('Home');
});

test('the same URL twice opens one screen', async () => {
  const { navigation } = await renderApp({ inventory, services });
  await receiveUrl(drillUrl);
  await receiveUrl(drillUrl);
  await findDetail();

  await pressControl('Back');

  expect(navigation.getCurrentRoute()?.name).toBe('Home');
});

test('a URL keeps the draft of an open editor', async () => {
  await renderApp({ inventory, services, route: ['ThingEditor'] });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ladder');

  await receiveUrl(drillUrl);
  await findDetail();
  await pressControl('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ladder');
});

test('a reminder for several Things opens Maintenance beneath an open editor', async () => {
  const { navigation } = await renderApp({
    inventory,
    services,
    route: ['ThingEditor'],
  });

  await receiveUrl(SCHEDULE_URL);
  await pressControl('Cancel');

  expect(navigation.getCurrentRoute()?.name).toBe('Maintenance');
});

test('a malformed URL gets an explanation', async () => {
  await renderApp({ inventory, services });

  await receiveUrl('holdall://thing/42');

  expect(
    screen.getByRole('heading', { name: 'This link doesn’t work' }),
  ).toBeOnTheScreen();
});
