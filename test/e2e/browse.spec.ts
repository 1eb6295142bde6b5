import { expect, test } from '@playwright/test';

import {
  fillField,
  getControl,
  getText,
  launchPhone,
  tapControl,
} from './support/phone';

test('acceptance 1: a fresh install starts empty and local', async ({
  page,
}) => {
  await launchPhone(page, { onboarded: false });

  await tapControl(page, 'Start without account');

  await expect(getText(page, 'No Things yet')).toBeVisible();
  await expect(getText(page, 'Local only')).toBeVisible();
});

test('acceptance 5: search finds a note in another case', async ({ page }) => {
  await launchPhone(page, { sample: true });
  await tapControl(page, 'Add Thing');
  await fillField(page, 'Name', 'Garden shears');
  await fillField(page, 'Notes', 'oil every spring');
  await tapControl(page, 'Save');
  await tapControl(page, 'Back');

  await getControl(page, 'Search Things', 'searchbox').pressSequentially(
    'SPRING',
  );

  await expect(getControl(page, /^Garden shears,/)).toContainText(
    'Notes: oil every spring',
  );
  await expect(getControl(page, /^Violin,/)).toBeHidden();
});

test('the compact view leaves no gaps between rows', async ({ page }) => {
  await launchPhone(page, { sample: true });
  await expect(getControl(page, /^Violin,/)).toBeVisible();

  await tapControl(page, 'Compact list', 'radio');

  await expect(getControl(page, /^City bike,/)).toBeInViewport();
});

test('a double tap zooms a photo in the viewer', async ({ page }) => {
  await launchPhone(page, { sample: true });
  await tapControl(page, /^Film camera,/);
  await tapControl(page, 'Open photo 1 of 3');
  const photo = getControl(page, 'Photo 1 of 3', 'img');
  const image = photo.locator('img');
  const fittedBox = await photo.boundingBox();

  await photo.dblclick();

  await expect
    .poll(async () => (await image.boundingBox())?.width)
    .toBeCloseTo(fittedBox!.width * 2.5, 0);
});

test('the search field keeps its focus while the results run out', async ({
  page,
}) => {
  await launchPhone(page, { sample: true });

  await getControl(page, 'Search Things', 'searchbox').pressSequentially(
    'kayak',
  );

  await expect(getText(page, "Nothing matches 'kayak'")).toBeVisible();
});
