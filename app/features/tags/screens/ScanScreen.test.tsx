import { act, screen } from '@testing-library/react-native';

import { createThingUrl } from '@data/tags/thingLinks';
import { deleteThings } from '@data/things/deleteThings';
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

let phone: PhoneWithThing;

beforeEach(async () => {
  phone = await createPhoneWithThing('Drill');
});

async function openScanSheet() {
  const app = await renderApp(phone);
  await pressControl('Scan');
  return app;
}

async function showCode(text: string) {
  await screen.findByTestId('code-scanner');
  await act(async () => phone.services.camera.showCode(text));
}

test('opens the Thing of a linked tag', async () => {
  const tag = await createLinkedTag(phone.inventory, phone.thingId);
  const { navigation } = await openScanSheet();

  await presentTag(phone.services, tag);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ThingDetail',
    params: { thingId: phone.thingId },
  });
});

test('leaves no session open after a scan', async () => {
  const tag = await createLinkedTag(phone.inventory, phone.thingId);
  await openScanSheet();

  await presentTag(phone.services, tag);

  expect(phone.services.nfc.isWaiting).toBe(false);
});

test('says that the Thing of a tag was deleted', async () => {
  const tag = await createLinkedTag(phone.inventory, phone.thingId);
  await deleteThings(phone.inventory, [phone.thingId], 'topLevel');
  await openScanSheet();

  await presentTag(phone.services, tag);

  expect(await screen.findByText('This Thing was deleted')).toBeOnTheScreen();
});

test('links an unknown tag to the chosen Thing', async () => {
  const tag = createBlankTag();
  await openScanSheet();
  await presentTag(phone.services, tag);

  await pressControl('Choose a Thing');
  await pressControl(/^Drill/);
  await presentTag(phone.services, tag);

  expect(await screen.findByText('Tag linked to “Drill”')).toBeOnTheScreen();
});

test('starts on labels after the user chose them', async () => {
  await openScanSheet();
  await pressControl('QR label', 'radio');
  await pressControl('Cancel');

  await pressControl('Scan');

  expect(await screen.findByRole('radio', { name: 'QR label' })).toBeChecked();
});

describe('without NFC', () => {
  beforeEach(() => {
    phone.services.nfc.availability = 'unavailable';
  });

  test('opens the Thing of a QR label', async () => {
    const { navigation } = await openScanSheet();

    await showCode(createThingUrl(phone.thingId, null));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ThingDetail',
      params: { thingId: phone.thingId },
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
    phone.services.camera.access = 'denied';
    await openScanSheet();

    await pressControl('Open Settings');

    expect(phone.services.links.openedUrls).toEqual(['app-settings:']);
  });
});
