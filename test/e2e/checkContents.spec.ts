import { expect, test } from '@playwright/test';

import { createThingUrl } from '@data/tags/thingLinks';
import { getSampleThingId } from '@dev/sample/addHousehold';

import {
  getControl,
  getText,
  launchPhone,
  tapControl,
  tapTab,
} from './support/phone';

function getSampleUrl(name: string) {
  return createThingUrl(getSampleThingId(name), null);
}

test('a box is checked by tap, tag and label, and a mislocated Thing is moved into it', async ({
  page,
}) => {
  await launchPhone(page, { sample: true });
  await tapTab(page, 'Spaces');
  await tapControl(page, /^Toolbox,/);
  await tapControl(page, 'More actions');
  await tapControl(page, 'Check contents', 'menuitem');

  await tapControl(page, /^Claw hammer,/, 'checkbox');
  await tapControl(page, 'Scan tags or labels');
  await page.waitForFunction(() => window.preview.nfc.isWaiting);
  await page.evaluate(
    uri =>
      window.preview.nfc.presentTag({ uid: '04A1B2C3D4E582', uris: [uri] }),
    getSampleUrl('Cordless drill'),
  );
  await expect(getText(page, '2 of 4 found')).toBeVisible();

  await tapControl(page, 'QR label', 'radio');
  // A camera reports a code for as long as it is in view.
  await expect(async () => {
    await page.evaluate(
      uri => window.preview.camera.showCode(uri),
      getSampleUrl('Violin'),
    );
    expect(await getControl(page, 'Move Violin here').isVisible()).toBe(true);
  }).toPass();
  await tapControl(page, 'Move Violin here');
  await expect(getText(page, '3 of 5 found')).toBeVisible();

  await tapControl(page, 'Done');
  await expect(getText(page, '2 Things are missing')).toBeVisible();
  await expect(getText(page, /^Hand saw\s+Screwdrivers$/)).toBeVisible();
  await tapControl(page, 'Finish');

  await expect(getText(page, /^Container · 5 Things/)).toBeVisible();
});
