import { expect, test } from '@playwright/test';

import { tapControl } from './support/phone';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await tapControl(page, 'Load sample household');
  await expect(page.frameLocator('iframe').getByText('23 / 50')).toBeVisible();
});

test('the preview keeps its Things across a reload', async ({ page }) => {
  await page.reload();

  await expect(page.frameLocator('iframe').getByText('23 / 50')).toBeVisible();
});

test('Reset returns the preview to a fresh install', async ({ page }) => {
  await tapControl(page, 'Reset');
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: 'Start without account' }).click();

  await expect(phone.getByText('No Things yet')).toBeVisible();
});
