import { expect, test } from '@playwright/test';

import { getControl, getText, launchPhone, tap, tapTab } from './support/phone';

test('workflow 2: a selection on Home moves together, and Undo puts it back', async ({
  page,
}) => {
  await launchPhone(page, { sample: true });
  await getControl(page, /^Film camera,/).click({ delay: 700 });
  await tap(page, /^Violin,/, 'checkbox');

  await tap(page, 'Move');
  await tap(page, /^Attic,/, 'radio');
  await tap(page, 'Done');

  await expect(getControl(page, /^Film camera, Attic/)).toBeVisible();
  await expect(getControl(page, /^Violin, Attic/)).toBeVisible();

  await tap(page, 'Undo');

  await expect(
    getControl(page, /^Film camera, Study › Camera bag/),
  ).toBeVisible();
  await expect(getControl(page, /^Violin, Living room/)).toBeVisible();
});

test('workflow 2: a selection in Contains is deleted together, and Undo restores it', async ({
  page,
}) => {
  await launchPhone(page, { sample: true });
  await tapTab(page, 'Spaces');
  await tap(page, /^Toolbox,/);
  await tap(page, 'More actions');
  await tap(page, 'Select Things', 'menuitem');
  await tap(page, 'Select all');

  await tap(page, 'Delete');
  await expect(getText(page, 'Delete 4 Things?')).toBeVisible();
  await tap(page, 'Delete');

  await expect(getText(page, 'Container · Empty')).toBeVisible();

  await tap(page, 'Undo');

  await expect(getText(page, 'Container · 4 Things worth $221')).toBeVisible();
});
