import { randomBytes } from 'node:crypto';
import { expect, type Page, test } from '@playwright/test';
import axios from 'axios';
import sharp from 'sharp';

import { enterSignIn, signInPhone } from './support/account';
import { API_URL } from './support/addresses';
import { saveEditor } from './support/editor';
import {
  fillField,
  getControl,
  getText,
  launchPhone,
  pickFiles,
  setAirplaneMode,
  tapControl,
  tapTab,
} from './support/phone';
import { devApi } from './support/server';

const BUY_ANNUAL = 'Get Plus for $24.99 a year';

/** Noise does not compress: this JPEG has about 3 MB, and over 1 MiB once resized. */
function createDetailedPhoto() {
  const raw = { width: 2048, height: 1536, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg({ quality: 92 })
    .toBuffer();
}

async function launchSignedIn(page: Page, seed = {}) {
  const { account } = await devApi.createAccount(seed);
  await launchPhone(page);
  await signInPhone(page, account.email);
  return account;
}

async function addThingWithLargePhoto(page: Page) {
  await tapControl(page, 'Add Thing');
  await fillField(page, 'Name', 'Rug');
  await pickFiles(page, 'Library', {
    name: 'rug.jpg',
    mimeType: 'image/jpeg',
    buffer: await createDetailedPhoto(),
  });
  await expect(getControl(page, 'Remove photo 1')).toBeVisible();
  await saveEditor(page);
  await tapControl(page, 'Back');
}

async function addBooks(page: Page, count: number) {
  const names = Array.from({ length: count }, (_, index) => `Book ${index}`);
  await page.evaluate(() =>
    window.preview.navigation.navigate('AddFromList', { parentId: null }),
  );
  await fillField(page, 'Names, one a line', names.join('\n'));
  await tapControl(page, 'Add');
  await expect(getControl(page, /^Book/)).toBeVisible();
}

async function openPlans(page: Page) {
  await tapTab(page, 'Settings');
  await tapControl(page, /^Free plan/);
  await expect(getControl(page, BUY_ANNUAL)).toBeVisible();
}

test('acceptance 9: a photo over the quota is saved, blocked and offered an upgrade', async ({
  page,
}) => {
  await launchSignedIn(page, { usedMegabytes: 249 });

  await addThingWithLargePhoto(page);

  await expect(getText(page, '1 photo can’t upload')).toBeVisible();
  await expect(getControl(page, 'Upgrade')).toBeVisible();
  await launchPhone(page);
  await expect(getText(page, '1 photo can’t upload')).toBeVisible();
  await expect(getControl(page, /^Rug/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    512,
  );
});

test('acceptance 12: buying the annual package grants Plus', async ({
  page,
}) => {
  await launchSignedIn(page);
  await expect(getText(page, '0 / 50')).toBeVisible();
  await openPlans(page);

  await tapControl(page, BUY_ANNUAL);

  await expect(getControl(page, /^Plus plan/)).toBeVisible();
  await tapControl(page, /^Account & Sync/);
  await expect(getText(page, '0 / 5 GB')).toBeVisible();
  await tapTab(page, 'Things');
  await expect(getText(page, 'No Things yet')).toBeVisible();
  await expect(getText(page, '0 / 50')).toBeHidden();
});

test('a blocked photo uploads after the purchase', async ({ page }) => {
  await launchSignedIn(page, { usedMegabytes: 249 });
  await addThingWithLargePhoto(page);
  await tapControl(page, 'Upgrade');
  const upload = page.waitForResponse('**/media');

  await tapControl(page, BUY_ANNUAL);

  expect((await upload).ok()).toBe(true);
  await expect(getText(page, '1 photo can’t upload')).toBeHidden();
});

test('a blocked photo uploads after a large file is deleted', async ({
  page,
}) => {
  await launchSignedIn(page, { usedMegabytes: 249 });
  await addThingWithLargePhoto(page);
  await tapControl(page, 'Free up space');
  const upload = page.waitForResponse('**/media');

  await page
    .getByRole('button', { name: /^Delete .+/ })
    .first()
    .click();
  await tapControl(page, 'Delete');

  expect((await upload).ok()).toBe(true);
});

test("a guest's 51st Thing saves after signing in and buying", async ({
  page,
}) => {
  const { account } = await devApi.createAccount();
  await launchPhone(page);
  await addBooks(page, 50);
  await tapControl(page, 'Add Thing');
  await fillField(page, 'Name', 'Drill');
  await tapControl(page, 'Save');

  await tapControl(page, 'Sign in to get Plus');
  await enterSignIn(page, account.email);
  await tapControl(page, BUY_ANNUAL);

  await expect(getControl(page, 'Drill', 'heading')).toBeVisible();
});

test('a purchase made while the server is unreachable is credited later', async ({
  page,
}) => {
  await launchSignedIn(page);
  await openPlans(page);
  await setAirplaneMode(page, true);
  await tapControl(page, BUY_ANNUAL);
  await expect(getText(page, 'Your purchase went through')).toBeVisible();

  await setAirplaneMode(page, false);

  await expect(getControl(page, /^Plus plan/)).toBeVisible();
});

for (const [outcome, title] of [
  ['pending', 'Your purchase is waiting for approval'],
  ['fails', 'The store couldn’t complete that'],
] as const) {
  test(`a purchase with outcome "${outcome}" leaves the plan Free`, async ({
    page,
  }) => {
    await launchSignedIn(page);
    await openPlans(page);
    await page.evaluate(value => {
      window.preview.billing.outcome = value;
    }, outcome);

    await tapControl(page, BUY_ANNUAL);

    await expect(getText(page, title)).toBeVisible();
    await tapControl(page, 'Close');
    await expect(getControl(page, /^Free plan/)).toBeVisible();
  });
}

test('after Plus expires, a new Thing over the limit opens Plans', async ({
  page,
}) => {
  const account = await launchSignedIn(page, { plan: 'plus' });
  await addBooks(page, 51);
  await expect(getText(page, 'Synced')).toBeVisible();
  await axios.put(`${API_URL}/dev/accounts/${account.userId}/plan`, {
    plan: 'free',
  });
  await expect(getText(page, '51 / 50')).toBeVisible();

  await tapControl(page, 'Add Thing');
  await fillField(page, 'Name', 'Drill');
  await tapControl(page, 'Save');

  await expect(getText(page, 'Room for everything')).toBeVisible();
});
