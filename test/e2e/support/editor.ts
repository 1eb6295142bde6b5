import { expect, type Page } from '@playwright/test';

import { fillField, getControl, tapControl } from './phone';

/** Saves the open editor and waits for the Thing's Detail. */
export async function saveEditor(page: Page) {
  await tapControl(page, 'Save');
  await expect(getControl(page, 'Save')).toBeHidden();
  await expect(getControl(page, 'Edit')).toBeVisible();
}

/** Adds a Thing from Home, and ends on its Detail. */
export async function addThing(
  page: Page,
  name: string,
  kind = 'Item',
  parentName?: string,
) {
  await tapControl(page, 'Add Thing');
  await fillField(page, 'Name', name);
  await tapControl(page, kind, 'radio');
  if (parentName) {
    await tapControl(page, /^Inside/);
    await tapControl(page, new RegExp(`^${parentName},`), 'radio');
    await tapControl(page, 'Done');
  }
  await saveEditor(page);
}
