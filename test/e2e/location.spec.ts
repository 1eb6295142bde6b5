import { expect, test } from '@playwright/test';

import {
  fillField,
  getControl,
  getText,
  launchPhone,
  setAirplaneMode,
  tapControl,
} from './support/phone';

const GPS_BUTTON = 'Save current GPS position';

test.beforeEach(async ({ page }) => {
  await launchPhone(page);
  await tapControl(page, 'Add a Thing');
  await fillField(page, 'Name', 'Canoe');
});

test('acceptance 6: with location denied, the message shows and a place name still saves', async ({
  page,
}) => {
  await page.evaluate(() => {
    window.preview.geolocation.status = 'denied';
  });

  await tapControl(page, GPS_BUTTON);
  await expect(
    getText(
      page,
      'Location access is off. Type a place name or enable it in Settings.',
    ),
  ).toBeVisible();
  await fillField(page, 'Place name', 'Boathouse');
  await tapControl(page, 'Save');

  await expect(getControl(page, 'Location', 'heading')).toBeVisible();
  await expect(getText(page, 'Boathouse')).toBeVisible();
});

test('a saved position shows its address and its map on Detail', async ({
  page,
}) => {
  await tapControl(page, GPS_BUTTON);
  await expect(getText(page, /Washington/)).toBeVisible();

  await tapControl(page, 'Save');

  await expect(
    getControl(page, 'Map of the saved position', 'img'),
  ).toBeVisible();
  await expect(getText(page, /Washington/)).toBeVisible();
});

test('in airplane mode a position is saved without an address', async ({
  page,
}) => {
  await setAirplaneMode(page, true);

  await tapControl(page, GPS_BUTTON);
  await expect(getControl(page, 'Clear position')).toBeVisible();
  await tapControl(page, 'Save');

  await expect(
    getControl(page, 'Map of the saved position', 'img'),
  ).toBeVisible();
  await expect(getText(page, /Washington/)).toBeHidden();
});
