/** The steps that the phone and the web app share. */
import path from 'node:path';
import type { Locator } from '@playwright/test';

import { API_URL } from '../../test/e2e/support/addresses';
import { getControl, getText, pickFiles } from '../../test/e2e/support/phone';
import { type AccountSeed, DevApi } from '../sync/DevApi';
import type { Step, StepContext } from './Scene';

type Name = Parameters<typeof getControl>[1];
type Role = Parameters<typeof getControl>[2];

const devApi = new DevApi(API_URL);
let accountCount = 0;

export function tapControl(name: Name, role?: Role): Step {
  return ({ page }) => getControl(page, name, role).click();
}

export function tapText(text: Name): Step {
  return ({ page }) => getText(page, text).click();
}

export function chooseMenuItem(
  name: Name,
  menuName: Name = 'More actions',
): Step {
  return joinSteps(tapControl(menuName), tapControl(name, 'menuitem'));
}

export function fillInput(label: string, text: string): Step {
  return ({ page }) => getControl(page, label, 'textbox').fill(text);
}

export function enterQuery(query: string): Step {
  return ({ page }) => getControl(page, /^Search/, 'searchbox').fill(query);
}

export function waitForText(text: Name): Step {
  return ({ page }) => getText(page, text).waitFor();
}

export function pickFile(
  buttonName: Name,
  file: Parameters<Locator['setInputFiles']>[0],
): Step {
  return ({ page }) => pickFiles(page, buttonName, file);
}

export function getFixturePath(relativePath: string): string {
  return path.join(__dirname, '../../test/fixtures', relativePath);
}

/** Answers matching requests with a status, fails them, or leaves them pending. */
export function interceptRequests(
  urlPattern: string,
  outcome: number | 'abort' | 'pending',
): Step {
  return ({ page }) =>
    page.route(urlPattern, async route => {
      if (outcome === 'abort') {
        await route.abort();
      } else if (outcome !== 'pending') {
        await route.fulfill({ status: outcome, json: {} });
      }
    });
}

export const stopIntercepting: Step = ({ page }) => page.unrouteAll();

export function joinSteps(...steps: Step[]): Step {
  return async context => {
    for (const step of steps) {
      await step(context);
    }
  };
}

export function createAccount(seed: AccountSeed = {}): Step {
  return async ({ session }) =>
    Object.assign(
      session,
      await devApi.createAccount({
        email: `sam${++accountCount}@example.com`,
        ...seed,
      }),
    );
}

function getEmail({ session }: StepContext): string {
  if (!session.account) {
    throw new Error(
      'session.account is not set: add a createAccount step first.',
    );
  }
  return session.account.email;
}

export const requestCode: Step = joinSteps(
  context => fillInput('Email', getEmail(context))(context),
  tapControl('Send code'),
  ({ page }) => getControl(page, 'Code', 'textbox').waitFor(),
);

export const enterCode: Step = async context =>
  fillInput('Code', await devApi.getSignInCode(getEmail(context)))(context);
