import {
  expect,
  type Locator,
  type Page,
  test as base,
} from '@playwright/test';

import type { AccountSeed } from '@dev/sync/DevApi';

import { API_URL } from './addresses';
import { fillField, getControl, tapControl } from './phone';
import { devApi } from './server';

/**
 * `web` is a desktop page in a browser context of its own. An uncaught error or
 * a Content-Security-Policy violation in it fails the test.
 */
export const test = base.extend<{ web: Page }>({
  async web({ browser }, provide) {
    const context = await browser.newContext({
      baseURL: API_URL,
      // Every row of the sample household is in view, whatever their order.
      viewport: { width: 1440, height: 1500 },
    });
    const page = await context.newPage();
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    await page.addInitScript(() =>
      document.addEventListener('securitypolicyviolation', event =>
        reportError(
          new Error(`${event.violatedDirective} refused ${event.blockedURI}`),
        ),
      ),
    );
    await provide(page);
    await context.close();
    expect(errors).toEqual([]);
  },
});

/** Submits both steps of the sign-in form that the page shows. */
export async function submitSignIn(page: Page, email: string) {
  await fillField(page, 'Email', email);
  await tapControl(page, 'Send code');
  const codeField = getControl(page, 'Code', 'textbox');
  await codeField.waitFor();
  await codeField.fill(await devApi.getSignInCode(email));
  await tapControl(page, 'Sign in');
}

export async function signInOnWeb(page: Page, email: string) {
  await submitSignIn(page, email);
  await expect(getControl(page, 'Code', 'textbox')).toBeHidden();
}

export function getSyncStatus(page: Page): Locator {
  return page.getByRole('status', { name: 'Sync status' });
}

/** Signs in to a new account, by default with the sample household, and returns its email address. */
export async function launchWeb(
  page: Page,
  seed: AccountSeed = { hasHousehold: true },
) {
  const { account, token } = await devApi.createAccount(seed);
  await page.context().addCookies([
    {
      name: 'holdall_session',
      value: token as string,
      url: API_URL,
      httpOnly: true,
    },
  ]);
  await page.goto(API_URL);
  await expect(getSyncStatus(page)).toHaveText('Synced');
  return account.email;
}

/** Finds a Thing's link in the table. The table renders only the rows in view. */
export function getThingLink(page: Page, name: string): Locator {
  return page
    .getByRole('table', { name: 'Things' })
    .getByRole('link', { name, exact: true });
}

export function getDetailPanel(page: Page): Locator {
  return page.getByLabel('Thing details');
}

export function searchThings(page: Page, query: string) {
  return getControl(page, 'Search Things', 'searchbox').fill(query);
}

/** Searches for a Thing and opens its details. */
export async function openThing(page: Page, name: string) {
  await searchThings(page, name);
  await getThingLink(page, name).click();
  await expect(getControl(page, name, 'heading')).toBeVisible();
}

/** Changes one field of the Thing whose details are open. */
export async function editThing(page: Page, label: string, text: string) {
  await tapControl(page, 'Edit');
  await fillField(page, label, text);
  await tapControl(page, 'Save');
  await expect(getControl(page, 'Save')).toBeHidden();
}
