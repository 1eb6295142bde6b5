import { expect, test } from '@playwright/test';

import { addThing } from './support/editor';
import { getControl, getText, launchPhone, tapControl } from './support/phone';

const NAMES = [
  'Awl',
  'Chisel',
  'Clamp',
  'Drill',
  'File',
  'Level',
  'Mallet',
  'Plane',
  'Saw',
  'Vise',
];

test('ten photographed items take at most two taps each', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await launchPhone(page);
  await addThing(page, 'Garage', 'Space');
  await tapControl(page, 'Add');
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });

  for (const name of NAMES) {
    await tapControl(page, 'Take photo');
    await expect(getControl(page, 'Name', 'textbox')).toBeFocused();
    await page.keyboard.type(name);
    await tapControl(page, 'Next');
    await expect(getControl(page, `Edit ${name}`)).toBeVisible();
  }

  expect((await counter.jsonValue()).tapCount).toBeLessThanOrEqual(
    2 * NAMES.length,
  );
  await expect(getText(page, '10 added')).toBeVisible();
  await tapControl(page, 'Close');
  for (const name of NAMES) {
    await expect(
      getControl(page, new RegExp(`^${name}`)).locator('img'),
    ).toHaveCount(1);
  }
});
