import { act, screen } from '@testing-library/react-native';

import type { Inventory } from '@data/inventory/Inventory';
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
  thingId = (await addThing(inventory, 'Saw')).id;
});

function openDetail() {
  return renderApp({
    inventory,
    services,
    route: ['ThingDetail', { thingId }],
  });
}

async function openLinkSheet() {
  await openDetail();
  await pressControl('Link tag');
}

test('writes the link to a blank tag and shows it on Detail', async () => {
  const tag = createBlankTag();
  await openLinkSheet();

  await presentTag(services, tag);

  expect(
    await screen.findByRole('button', { name: 'Tag linked · Unlink' }),
  ).toBeOnTheScreen();
  expect(tag.uris).toEqual([`holdall://thing/${thingId}`]);
});

test.each([
  ['notWritable', 'Tag is not writable'],
  ['tooSmall', 'This tag is too small for the link'],
  ['tagLost', 'The tag moved away too soon'],
] as const)(
  'stores no link when the write fails with %s',
  async (writeError, message) => {
    await openLinkSheet();

    await presentTag(services, { ...createBlankTag(), writeError });

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(inventory.catalog.getThing(thingId)?.hasTag).toBe(false);
  },
);

test.each([
  ['unavailable', 'NFC not available on this device'],
  ['disabled', 'NFC is switched off'],
] as const)('explains that NFC is %s', async (availability, message) => {
  services.nfc.availability = availability;

  await openLinkSheet();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('waits again after the system sheet was cancelled', async () => {
  await openLinkSheet();
  await act(() => services.nfc.cancelSession());

  await pressControl('Try again');

  expect(services.nfc.isWaiting).toBe(true);
});

test('ends the session when the sheet closes', async () => {
  await openLinkSheet();

  await pressControl('Cancel');

  expect(services.nfc.isWaiting).toBe(false);
});

test('asks before it overwrites the tag of another Thing', async () => {
  const drill = await addThing(inventory, 'Drill');
  const tag = await createLinkedTag(inventory, drill.id);
  await openLinkSheet();

  await presentTag(services, tag);

  expect(
    await screen.findByText("Tag already linked to 'Drill' — relink?"),
  ).toBeOnTheScreen();
  expect(tag.uris).toEqual([`holdall://thing/${drill.id}`]);
});

test('relinks the tag after confirmation', async () => {
  const tag = await createLinkedTag(
    inventory,
    (await addThing(inventory, 'Drill')).id,
  );
  await openLinkSheet();
  await presentTag(services, tag);

  await pressControl('Relink');
  await presentTag(services, tag);

  expect(await screen.findByText('Tag linked to “Saw”')).toBeOnTheScreen();
});

test('asks again when a third Thing’s tag follows the confirmation', async () => {
  const drillTag = await createLinkedTag(
    inventory,
    (await addThing(inventory, 'Drill')).id,
  );
  const tentTag = await createLinkedTag(
    inventory,
    (await addThing(inventory, 'Tent')).id,
  );
  await openLinkSheet();
  await presentTag(services, drillTag);

  await pressControl('Relink');
  await presentTag(services, tentTag);

  expect(
    await screen.findByText("Tag already linked to 'Tent' — relink?"),
  ).toBeOnTheScreen();
});

test('unlinks a tag from Detail', async () => {
  await createLinkedTag(inventory, thingId);
  await openDetail();

  await pressControl('Tag linked · Unlink');
  await pressControl('Unlink tag');

  expect(
    await screen.findByRole('button', { name: 'Link tag' }),
  ).toBeOnTheScreen();
});
