import { act, screen } from '@testing-library/react-native';

import {
  createPhoneWithThing,
  type PhoneWithThing,
} from '@test/support/phoneWithThing';
import { pressControl, renderApp } from '@test/support/renderApp';
import {
  createBlankTag,
  createLinkedTag,
  presentTag,
} from '@test/support/tags';
import { addThing } from '@test/support/testInventory';

let phone: PhoneWithThing;

beforeEach(async () => {
  phone = await createPhoneWithThing('Saw');
});

function openDetail() {
  return renderApp({
    ...phone,
    route: ['ThingDetail', { thingId: phone.thingId }],
  });
}

async function openLinkSheet() {
  await openDetail();
  await pressControl('Link tag');
}

test('writes the link to a blank tag and shows it on Detail', async () => {
  const tag = createBlankTag();
  await openLinkSheet();

  await presentTag(phone.services, tag);

  expect(
    await screen.findByRole('button', { name: 'Tag linked · Unlink' }),
  ).toBeOnTheScreen();
  expect(tag.uris).toEqual([`holdall://thing/${phone.thingId}`]);
});

test.each([
  ['notWritable', 'Tag is not writable'],
  ['tooSmall', 'This tag is too small for the link'],
  ['tagLost', 'The tag moved away too soon'],
] as const)(
  'stores no link when the write fails with %s',
  async (writeError, message) => {
    await openLinkSheet();

    await presentTag(phone.services, { ...createBlankTag(), writeError });

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(phone.inventory.catalog.getThing(phone.thingId)?.hasTag).toBe(false);
  },
);

test.each([
  ['unavailable', 'NFC not available on this device'],
  ['disabled', 'NFC is switched off'],
] as const)('explains that NFC is %s', async (availability, message) => {
  phone.services.nfc.availability = availability;

  await openLinkSheet();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('waits again after the system sheet was cancelled', async () => {
  await openLinkSheet();
  await act(() => phone.services.nfc.cancelSession());

  await pressControl('Try again');

  expect(phone.services.nfc.isWaiting).toBe(true);
});

test('ends the session when the sheet closes', async () => {
  await openLinkSheet();

  await pressControl('Cancel');

  expect(phone.services.nfc.isWaiting).toBe(false);
});

test('asks before it overwrites the tag of another Thing', async () => {
  const drill = await addThing(phone.inventory, 'Drill');
  const tag = await createLinkedTag(phone.inventory, drill.id);
  await openLinkSheet();

  await presentTag(phone.services, tag);

  expect(
    await screen.findByText("Tag already linked to 'Drill' — relink?"),
  ).toBeOnTheScreen();
  expect(tag.uris).toEqual([`holdall://thing/${drill.id}`]);
});

test('relinks the tag after confirmation', async () => {
  const tag = await createLinkedTag(
    phone.inventory,
    (await addThing(phone.inventory, 'Drill')).id,
  );
  await openLinkSheet();
  await presentTag(phone.services, tag);

  await pressControl('Relink');
  await presentTag(phone.services, tag);

  expect(await screen.findByText('Tag linked to “Saw”')).toBeOnTheScreen();
});

test('asks again when a third Thing’s tag follows the confirmation', async () => {
  const drillTag = await createLinkedTag(
    phone.inventory,
    (await addThing(phone.inventory, 'Drill')).id,
  );
  const tentTag = await createLinkedTag(
    phone.inventory,
    (await addThing(phone.inventory, 'Tent')).id,
  );
  await openLinkSheet();
  await presentTag(phone.services, drillTag);

  await pressControl('Relink');
  await presentTag(phone.services, tentTag);

  expect(
    await screen.findByText("Tag already linked to 'Tent' — relink?"),
  ).toBeOnTheScreen();
});

test('unlinks a tag from Detail', async () => {
  await createLinkedTag(phone.inventory, phone.thingId);
  await openDetail();

  await pressControl('Tag linked · Unlink');
  await pressControl('Unlink tag');

  expect(
    await screen.findByRole('button', { name: 'Link tag' }),
  ).toBeOnTheScreen();
});
