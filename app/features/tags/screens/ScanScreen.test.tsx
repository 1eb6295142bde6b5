import { act, screen } from '@testing-library/react-native';

import type { Inventory } from '@data/inventory/Inventory';
import { createThingUrl } from '@data/tags/thingLinks';
import { deleteThings } from '@data/things/deleteThings';
import {
  createTestServices,
  type TestServices,
} from '@test/support/createTestServices';
import { pressControl, renderApp } from '@test/support/renderApp';
import {
  createBlankTag,
  createLinkedTag,
  presentTag,
} from '@test/support/tags';
import { addThing, createTestInventory } from '@test/support/testInventory';

let inventory: Inventory;
let services: TestServices;
let thingId: string;

beforeEach(async () => {
  inventory = await createTestInventory();
  services = createTestServices(inventory);
  thingId = (await addThing(inventory, 'Drill')).id;
});

async function openScanSheet() {
  const app = await renderApp({ inventory, services });
  await pressControl('Scan');
  return app;
}

async function showCode(text: string) {
  await screen.findByTestId('code-scanner');
  await act(async () => services.camera.showCode(text));
}

test('opens the Thing of a linked tag', async () => {
  const tag = await createLinkedTag(inventory, thingId);
  const { navigation } = await openScanSheet();

  await presentTag(services, tag);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ThingDetail',
    params: { thingId },
  });
});

test('leaves no session open after a scan', async () => {
  const tag = await createLinkedTag(inventory, thingId);
  await openScanSheet();

  await presentTag(services, tag);

  expect(services.nfc.isWaiting).toBe(false);
});

test('says that the Thing of a tag was deleted', async () => {
  const tag = await createLinkedTag(inventory, thingId);
  await deleteThings(inventory, [thingId], 'topLevel');
  await openScanSheet();

  await presentTag(services, tag);

  expect(await screen.findByText('This Thing was deleted')).toBeOnTheScreen();
});

test('links an unknown tag to the chosen Thing', async () => {
  const tag = createBlankTag();
  await openScanSheet();
  await presentTag(services, tag);

  await pressControl('Choose a Thing');
  await pressControl(/^Drill/);
  await presentTag(services, tag);

  expect(await screen.findByText('Tag linked to “Drill”')).toBeOnTheScreen();
});

describe('without NFC', () => {
  beforeEach(() => {
    services.nfc.availability = 'unavailable';
  });

  test('opens the Thing of a QR label', async () => {
    const { navigation } = await openScanSheet();

    await showCode(createThingUrl(thingId, null));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ThingDetail',
      params: { thingId },
    });
  });

  test('says that another QR code is not a label', async () => {
    await openScanSheet();

    await showCode('https://example.com/');

    expect(
      screen.getByText('That code isn’t a Holdall label.'),
    ).toBeOnTheScreen();
  });

  test('offers the system settings when camera access is denied', async () => {
    services.camera.access = 'denied';
    await openScanSheet();

    await pressControl('Open Settings');

    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });
});
