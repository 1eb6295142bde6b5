import { API_URL } from '../../test/e2e/support/addresses';
import type { AccountSeed } from '../sync/DevApi';
import type { Step } from './Scene';
import { createAccount, joinSteps, waitForText } from './steps';

export function visitPath(urlPath: string): Step {
  return ({ page }) => page.goto(API_URL + urlPath);
}

export const setSessionCookie: Step = ({ page, session: { token = '' } }) =>
  page
    .context()
    .addCookies([{ name: 'holdall_session', value: token, url: API_URL }]);

export function visitSignedIn(urlPath: string): Step {
  return joinSteps(visitPath(urlPath), waitForText('Synced'));
}

export function launchWeb(seed: AccountSeed = { hasHousehold: true }): Step {
  return joinSteps(createAccount(seed), setSessionCookie, visitSignedIn('/'));
}

export const pressEscape: Step = ({ page }) => page.keyboard.press('Escape');

export function switchOffline(isOffline: boolean): Step {
  return ({ page }) => page.context().setOffline(isOffline);
}

export const endSession: Step = ({ page }) =>
  page.request.delete(`${API_URL}/auth/session`, {
    headers: { Origin: API_URL },
  });
