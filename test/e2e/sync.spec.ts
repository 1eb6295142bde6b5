import { expect, type Page, test as baseTest } from '@playwright/test';

import { enterSignIn, openSignIn, signInPhone } from './support/account';
import { addThing, saveEditor } from './support/editor';
import {
  fillField,
  getControl,
  getText,
  launchPhone,
  setAirplaneMode,
  tapControl,
  tapTab,
} from './support/phone';
import { devApi } from './support/server';

const test = baseTest.extend<{ secondPage: Page }>({
  /** Another device, with its own storage. */
  async secondPage({ browser }, provide) {
    const page = await browser.newPage();
    await provide(page);
    await page.close();
  },
});

/** Leaves both phones on Home with the same drill. */
async function shareDrill(page: Page, secondPage: Page) {
  const { account } = await devApi.createAccount();
  await launchPhone(page);
  await addThing(page, 'Drill');
  await tapControl(page, 'Back');
  await signInPhone(page, account.email);
  await launchPhone(secondPage);
  await signInPhone(secondPage, account.email);
}

async function editNotes(page: Page, notes: string) {
  await tapControl(page, /^Drill/);
  await tapControl(page, 'Edit');
  await fillField(page, 'Notes', notes);
  await saveEditor(page);
  await tapControl(page, 'Back');
}

test("an offline edit reaches another device's open Detail screen", async ({
  page,
  secondPage,
}) => {
  await shareDrill(page, secondPage);
  await tapControl(secondPage, /^Drill/);
  await setAirplaneMode(page, true);
  await editNotes(page, 'Charge monthly');
  await expect(getText(page, 'Offline')).toBeVisible();

  // The push is held until the test has seen Syncing.
  await page.route('**/sync/push', async route => {
    await expect(getText(page, 'Syncing')).toBeVisible();
    await route.continue();
  });
  await setAirplaneMode(page, false);

  await expect(getText(secondPage, 'Charge monthly')).toBeVisible();
  await expect(getText(page, 'Synced')).toBeVisible();
});

test('the edit that loses a conflict can be restored', async ({
  page,
  secondPage,
}) => {
  await shareDrill(page, secondPage);
  await setAirplaneMode(page, true);
  await editNotes(page, 'Older edit');
  await editNotes(secondPage, 'Newer edit');
  await expect(getText(secondPage, 'Synced')).toBeVisible();
  await setAirplaneMode(page, false);

  await tapControl(secondPage, /^“Drill” was edited on two devices/);
  await expect(getText(secondPage, 'Now: Newer edit')).toBeVisible();
  await tapControl(secondPage, 'Restore');

  await expect(getText(secondPage, 'Edited on two devices')).toBeHidden();
  await tapControl(page, /^Drill/);
  await expect(getText(page, 'Newer edit')).toBeHidden();
  await expect(getText(page, 'Older edit')).toBeVisible();
});

test('Home offers to restore an edited Thing that another device deleted', async ({
  page,
  secondPage,
}) => {
  await shareDrill(page, secondPage);
  await setAirplaneMode(page, true);
  await editNotes(page, 'Still have it');
  await tapControl(secondPage, /^Drill/);
  await tapControl(secondPage, 'Delete Thing');
  await tapControl(secondPage, 'Delete');
  await expect(getText(secondPage, 'Synced')).toBeVisible();
  await setAirplaneMode(page, false);

  await tapControl(page, 'Restore');

  await expect(getControl(secondPage, /^Drill/)).toBeVisible();
});

test('a new device shows the photos of the account', async ({ page }) => {
  const { account } = await devApi.createAccount({ hasHousehold: true });
  await launchPhone(page);

  await signInPhone(page, account.email);

  await expect(
    getControl(page, /^Film camera/).locator('img'),
  ).not.toHaveJSProperty('naturalWidth', 0);
});

test('a backup cannot start until the first sync has arrived', async ({
  page,
}) => {
  const { account } = await devApi.createAccount({ hasHousehold: true });
  await launchPhone(page);
  // The request is never answered.
  await page.route('**/sync/pull*', () => {});
  await openSignIn(page);
  await enterSignIn(page, account.email);
  await expect(getText(page, 'Syncing')).toBeVisible();

  await tapTab(page, 'Settings');
  await tapControl(page, /^Export, /);

  await expect(getControl(page, 'Export backup')).toBeDisabled();
});
