import { expect, type Page } from '@playwright/test';

import { fillField, getControl, tap } from './phone';

/** Saves the open editor and waits for the Thing's Detail. */
export async function saveEditor(page: Page) {
  await tap(page, 'Save');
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
  await tap(page, 'Add Thing');
  await fillField(page, 'Name', name);
  await tap(page, kind, 'radio');
  if (parentName) {
    await tap(page, /^Inside/);
    await tap(page, new RegExp(`^${parentName},`), 'radio');
    await tap(page, 'Done');
  }
  await saveEditor(page);
}
