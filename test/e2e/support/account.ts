import { expect, type Page } from '@playwright/test';

import { fillField, getText, tapControl } from './phone';
import { devApi } from './server';

/** Submits the email step of the open sign-in screen, and returns the mailed code. */
export async function requestCode(page: Page, email: string) {
  await fillField(page, 'Email', email);
  await tapControl(page, 'Send code');
  await expect(getText(page, 'Check your email')).toBeVisible();
  return devApi.getSignInCode(email);
}

export async function enterSignIn(page: Page, email: string) {
  await fillField(page, 'Code', await requestCode(page, email));
}

export function openSignIn(page: Page) {
  return page.evaluate(() => window.preview.navigation.navigate('SignIn'));
}

/** Signs in from Home, and waits for the first sync. */
export async function signInPhone(page: Page, email: string) {
  await openSignIn(page);
  await enterSignIn(page, email);
  await expect(getText(page, 'Check your email')).toBeHidden();
  await expect(getText(page, 'Synced')).toBeVisible();
}
