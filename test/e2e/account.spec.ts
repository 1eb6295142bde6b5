import { expect, type Page, test } from '@playwright/test';

import {
  enterSignIn,
  openSignIn,
  requestCode,
  signInPhone,
} from './support/account';
import { addThing } from './support/editor';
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

async function createEmail() {
  return (await devApi.createAccount()).account.email;
}

async function signInWithDrill(page: Page) {
  const email = await createEmail();
  await launchPhone(page);
  await addThing(page, 'Drill');
  await tapControl(page, 'Back');
  await signInPhone(page, email);
  return email;
}

async function openAccount(page: Page) {
  await tapTab(page, 'Settings');
  await tapControl(page, /^Account & Sync/);
}

async function startSignOut(page: Page, choice: 'Keep data' | 'Remove data') {
  await openAccount(page);
  await tapControl(page, 'Sign out');
  await expect(getText(page, 'Keep data on this device?')).toBeVisible();
  await tapControl(page, choice);
}

async function signOut(page: Page, choice: 'Keep data' | 'Remove data') {
  await startSignOut(page, choice);
  await expect(getText(page, 'Back up your Things')).toBeVisible();
  await tapTab(page, 'Things');
}

test('a wrong code is explained, and a new code signs in', async ({ page }) => {
  const email = await createEmail();
  await launchPhone(page);
  await openSignIn(page);
  const code = await requestCode(page, email);

  await fillField(page, 'Code', code === '000000' ? '111111' : '000000');
  await expect(getText(page, /^That code isn’t right/)).toBeVisible();
  await tapControl(page, 'Send a new code');
  await expect(getText(page, 'We sent a new code.')).toBeVisible();
  await fillField(
    page,
    'Code',
    `Your code: ${await devApi.getSignInCode(email)}`,
  );

  await expect(getText(page, 'Synced')).toBeVisible();
});

test('five wrong codes ask for a new one', async ({ page }) => {
  await launchPhone(page);
  await openSignIn(page);
  const code = await requestCode(page, await createEmail());

  for (let attempt = 0; attempt < 5; attempt++) {
    await fillField(page, 'Code', code === '000000' ? '111111' : '000000');
    await expect(getControl(page, 'Code', 'textbox')).toHaveValue('');
  }

  await expect(getText(page, /^Too many attempts/)).toBeVisible();
});

test('the session survives a restart', async ({ page }) => {
  await signInWithDrill(page);

  await launchPhone(page);

  await expect(getText(page, 'Synced')).toBeVisible();
});

test('signing out can keep the data on the device', async ({ page }) => {
  await signInWithDrill(page);

  await signOut(page, 'Keep data');

  await expect(getText(page, 'Local only')).toBeVisible();
  await expect(getControl(page, /^Drill/)).toBeVisible();
});

test('data removed at sign-out returns at the next sign-in', async ({
  page,
}) => {
  const email = await signInWithDrill(page);
  await signOut(page, 'Remove data');
  await expect(getText(page, 'No Things yet')).toBeVisible();

  await signInPhone(page, email);

  await expect(getControl(page, /^Drill/)).toBeVisible();
});

test('removing data that has not synced asks first', async ({ page }) => {
  await signInWithDrill(page);
  await setAirplaneMode(page, true);
  await addThing(page, 'Saw');

  await startSignOut(page, 'Remove data');
  await expect(getText(page, /^You would lose 1 change that/)).toBeVisible();
  await tapControl(page, 'Sync first');

  await expect(getControl(page, 'Export first')).toBeVisible();
});

test('keeping data offers to download the cloud-only files', async ({
  page,
}) => {
  const { account } = await devApi.createAccount({ hasHousehold: true });
  await launchPhone(page);
  await signInPhone(page, account.email);

  await startSignOut(page, 'Keep data');
  await expect(getText(page, /^Download \d+ files first\?/)).toBeVisible();
  await tapControl(page, 'Download');

  await expect(getText(page, 'Back up your Things')).toBeVisible();
});

test("another account's Things are not uploaded without a yes", async ({
  page,
}) => {
  await signInWithDrill(page);
  await signOut(page, 'Keep data');

  await openSignIn(page);
  await enterSignIn(page, await createEmail());
  await tapControl(page, 'Remove them');

  await expect(getText(page, 'Synced')).toBeVisible();
  await expect(getText(page, 'No Things yet')).toBeVisible();
});

test('deleting the account keeps the Things on the device', async ({
  page,
}) => {
  await signInWithDrill(page);
  await tapTab(page, 'Settings');

  await tapControl(page, 'Delete account');
  await expect(getText(page, 'Keep data on this device')).toBeVisible();
  await tapControl(page, 'Delete account');
  await tapControl(page, 'Delete');

  await expect(getText(page, 'Your account was deleted')).toBeVisible();
  await tapTab(page, 'Things');
  await expect(getText(page, 'Local only')).toBeVisible();
  await expect(getControl(page, /^Drill/)).toBeVisible();
});

test('Account & Sync shows the time of the last sync', async ({ page }) => {
  await signInWithDrill(page);

  await openAccount(page);

  await expect(getText(page, /^Today, \d/)).toBeVisible();
});

test('Account & Sync shows the used storage and the quota', async ({
  page,
}) => {
  const { account } = await devApi.createAccount({ usedMegabytes: 3 });
  await launchPhone(page);
  await signInPhone(page, account.email);

  await openAccount(page);

  await expect(getText(page, '3 / 250 MB')).toBeVisible();
});
