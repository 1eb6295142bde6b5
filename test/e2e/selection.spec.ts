import { expect, test } from '@playwright/test';

import {
  getControl,
  getText,
  launchPhone,
  tapControl,
  tapTab,
} from './support/phone';

test('a selection on Home moves together, and Undo puts it back', async ({
  page,
}) => {
  await launchPhone(page, { sample: true });
  await getControl(page, /^Film camera,/).click({ delay: 700 });
  await tapControl(page, /^Violin,/, 'checkbox');

  await tapControl(page, 'Move');
  await tapControl(page, /^Attic,/, 'radio');
  await tapControl(page, 'Done');

  await expect(getControl(page, /^Film camera, Attic/)).toBeVisible();
  await expect(getControl(page, /^Violin, Attic/)).toBeVisible();

  await tapControl(page, 'Undo');

  await expect(
    getControl(page, /^Film camera, Study › Camera bag/),
  ).toBeVisible();
  await expect(getControl(page, /^Violin, Living room/)).toBeVisible();
});

test('a selection in Contains is deleted together, and Undo restores it', async ({
  page,
}) => {
  await launchPhone(page, { sample: true });
  await tapTab(page, 'Spaces');
  await tapControl(page, /^Toolbox,/);
  await tapControl(page, 'More actions');
  await tapControl(page, 'Select Things', 'menuitem');
  await tapControl(page, 'Select all');

  await tapControl(page, 'Delete');
  await expect(getText(page, 'Delete 4 Things?')).toBeVisible();
  await tapControl(page, 'Delete');

  await expect(getText(page, 'Container · Empty')).toBeVisible();

  await tapControl(page, 'Undo');

  await expect(getText(page, 'Container · 4 Things worth $221')).toBeVisible();
});
