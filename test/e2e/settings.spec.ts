import { expect, test } from '@playwright/test';

import { getControl, launchPhone, tapControl, tapTab } from './support/phone';

test('the chosen currency survives a restart', async ({ page }) => {
  await launchPhone(page);
  await tapTab(page, 'Settings');
  await tapControl(page, 'Currency, USD');
  await tapControl(page, 'Euro, EUR', 'radio');
  await expect(getControl(page, 'Currency, EUR')).toBeVisible();

  await launchPhone(page);
  await tapTab(page, 'Settings');

  await expect(getControl(page, 'Currency, EUR')).toBeVisible();
});
