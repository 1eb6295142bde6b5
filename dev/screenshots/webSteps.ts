import type { Browser } from '@playwright/test';

import { API_URL } from '../../test/e2e/support/addresses';
import { getSampleThingId } from '../sample/addHousehold';
import type { AccountSeed } from '../sync/DevApi';
import type { Step } from './Scene';
import {
  createAccount,
  fillInput,
  joinSteps,
  tapControl,
  waitForText,
} from './steps';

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

/** Performs the steps in a second browser that is signed in to the flow's account. */
export function onOtherDevice(...steps: Step[]): Step {
  return async context => {
    const browser = context.page.context().browser() as Browser;
    const page = await browser.newPage();
    await joinSteps(setSessionCookie, ...steps)({ ...context, page });
    await page.close();
  };
}

export function visitSampleThing(name: string): Step {
  return visitSignedIn(`/thing/${getSampleThingId(name)}`);
}

/** Edits one field of the Thing whose details are open. */
export function editField(label: string, text: string): Step {
  return joinSteps(
    tapControl('Edit'),
    fillInput(label, text),
    tapControl('Save'),
  );
}

/** The drawer's button exists only in a narrow window. */
export const openNavigation: Step = joinSteps(
  ({ page }) => page.setViewportSize({ width: 360, height: 740 }),
  tapControl('Open navigation'),
);

/** React Aria takes a change of variant for an on-screen keyboard, and then briefly hides a new form. */
export function openForm(buttonName: string): Step {
  return joinSteps(tapControl(buttonName), ({ page }) =>
    page.waitForFunction(() =>
      document
        .querySelector('form')
        ?.checkVisibility({ opacityProperty: true }),
    ),
  );
}
