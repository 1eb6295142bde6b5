import '@dev/preview/PreviewControls';

import path from 'node:path';
import type { Locator, Page } from '@playwright/test';

import { formatOptions, type PreviewOptions } from '@dev/preview/options';

import { PREVIEW_URL } from './addresses';

type Role = Parameters<Page['getByRole']>[0];

/** Launches the app, by default past onboarding. Launching again keeps the device's data. */
export async function launchPhone(
  page: Page,
  options: Partial<PreviewOptions> = {},
) {
  await page.goto(
    `${PREVIEW_URL}/${formatOptions({ onboarded: true, ...options })}`,
  );
  await page.waitForFunction(() => window.preview?.navigation.isReady(), null, {
    timeout: 60_000,
  });
}

/** Finds a control of the top screen, or of the dialog or menu above it. */
export function getControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export function tapControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
) {
  return getControl(page, name, role).click();
}

export function tapTab(page: Page, title: string) {
  return tapControl(page, new RegExp(`^${title}`), 'tab');
}

export function fillField(page: Page, label: string, text: string) {
  return getControl(page, label, 'textbox').fill(text);
}

/** Finds exact text, except on the screens that are covered but still mounted. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

/** Taps the button that opens a photo or document picker, and chooses files. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<Locator['setInputFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControl(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

export function setAirplaneMode(page: Page, isOn: boolean) {
  return page.evaluate(
    isConnected => window.preview.network.setConnected(isConnected),
    !isOn,
  );
}

export function getSamplePicturePath(fileName: string) {
  return path.join(__dirname, '../../../dev/sample/pictures', fileName);
}
