import { expect, type Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { fillField, getControl, getText, tapControl } from './support/phone';
import { devApi } from './support/server';
import {
  editThing,
  getDetailPanel,
  getSyncStatus,
  getThingLink,
  launchWeb,
  openThing,
  signInOnWeb,
  submitSignIn,
  test,
} from './support/web';

/** Ends the page's session from outside the app, as another tab does. */
async function endSession(web: Page) {
  const response = await web.request.delete(`${API_URL}/auth/session`, {
    headers: { Origin: API_URL },
  });
  expect(response.ok()).toBe(true);
}

async function signOut(web: Page) {
  await tapControl(web, 'Settings', 'link');
  await tapControl(web, 'Sign out');
  await web.waitForURL(`${API_URL}/`);
  await expect(getControl(web, 'Sign in', 'heading')).toBeVisible();
}

/** Returns the sample Violin's address, and leaves the page signed out. */
async function createViolinLink(web: Page) {
  const email = await launchWeb(web);
  await openThing(web, 'Violin');
  const path = new URL(web.url()).pathname;
  await signOut(web);
  return { email, path };
}

test('a wrong code is refused beside its field', async ({ web }) => {
  await web.goto('/');
  await fillField(web, 'Email', (await devApi.createAccount()).account.email);
  await tapControl(web, 'Send code');

  await fillField(web, 'Code', '000000');
  await tapControl(web, 'Sign in');

  await expect(getControl(web, 'Code', 'textbox')).toHaveAccessibleDescription(
    /That code isn’t right/,
  );
});

test("a Thing's link opens it after sign-in", async ({ web }) => {
  const { email, path } = await createViolinLink(web);

  await web.goto(path);
  await signInOnWeb(web, email);

  await expect(getControl(web, 'Violin', 'heading')).toBeVisible();
});

test("a Thing's link shows nothing to another owner", async ({ web }) => {
  const { path } = await createViolinLink(web);

  await web.goto(path);
  await signInOnWeb(web, (await devApi.createAccount()).account.email);

  await expect(getDetailPanel(web)).toContainText('This Thing isn’t here');
  await expect(web.getByText('Violin')).toHaveCount(0);
});

test('sign-out leaves nothing in the browser', async ({ web }) => {
  await launchWeb(web);
  await openThing(web, 'Violin');
  const signOutResponse = web.waitForResponse('**/auth/session');

  await signOut(web);

  expect(await web.context().storageState({ indexedDB: true })).toEqual({
    cookies: [],
    origins: [],
  });
  expect(
    await web.evaluate(async () => [
      sessionStorage.length,
      await caches.keys(),
    ]),
  ).toEqual([0, []]);
  expect(await (await signOutResponse).headerValue('Clear-Site-Data')).toBe(
    '"cache"',
  );
  await web.goBack();
  await expect(getControl(web, 'Sign in', 'heading')).toBeVisible();
});

test('an expired session keeps an unsaved edit, and saves it after sign-in', async ({
  web,
}) => {
  const email = await launchWeb(web);
  await openThing(web, 'Violin');
  await web.context().setOffline(true);
  await editThing(web, 'Name', 'Violin and case');
  await endSession(web);
  await web.context().setOffline(false);
  await expect(
    web.getByText('Your changes are still in this tab'),
  ).toBeVisible();

  await signInOnWeb(web, email);

  await expect(getSyncStatus(web)).toHaveText('Synced');
  await web.reload();
  await expect(getThingLink(web, 'Violin and case')).toBeVisible();
});

test('an expired session keeps an open form', async ({ web }) => {
  const email = await launchWeb(web);
  await tapControl(web, 'Add a Thing');
  await fillField(web, 'Name', 'Cello');

  await endSession(web);
  await expect(getControl(web, 'Email', 'textbox')).toBeFocused();
  await signInOnWeb(web, email);

  await expect(getControl(web, 'Name', 'textbox')).toHaveValue('Cello');
  await tapControl(web, 'Save');
  await expect(getText(web, 'Saved “Cello”')).toBeVisible();
});

test("another account cannot take an expired session's changes", async ({
  web,
}) => {
  const email = await launchWeb(web);
  await tapControl(web, 'Add a Thing');
  await fillField(web, 'Name', 'Cello');
  await endSession(web);

  await submitSignIn(web, (await devApi.createAccount()).account.email);

  await expect(
    web.getByText(`This tab holds changes for ${email}`),
  ).toBeVisible();
});

test('a session that ends without unsaved work takes its Things out of the page', async ({
  web,
}) => {
  await launchWeb(web);

  await endSession(web);

  await expect(getControl(web, 'Sign in again', 'heading')).toBeVisible();
  await expect(web.getByText('Violin')).toHaveCount(0);
});

test('deleting the account removes its Things', async ({ web }) => {
  const email = await launchWeb(web);
  await tapControl(web, 'Settings', 'link');

  await tapControl(web, 'Delete account');
  await getText(web, 'I understand that this can’t be undone').click();
  await tapControl(web, 'Delete account');

  await web.waitForURL(`${API_URL}/`);
  await signInOnWeb(web, email);
  await expect(getText(web, 'No Things yet')).toBeVisible();
});

test('an unreachable server shows an error, and Try again recovers', async ({
  web,
}) => {
  await web.route('**/account', route => route.abort(), { times: 1 });
  await web.goto('/');

  await tapControl(web, 'Try again');

  await expect(getControl(web, 'Sign in', 'heading')).toBeVisible();
});

test('the app opens in a browser whose language tag is invalid', async ({
  web,
}) => {
  await web.addInitScript(() =>
    Object.defineProperty(navigator, 'language', { value: 'C' }),
  );

  await launchWeb(web);

  await expect(getText(web, 'Violin')).toBeVisible();
});
