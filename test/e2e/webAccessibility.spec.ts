import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { getControl, tapControl } from './support/phone';
import { launchWeb, openThing, searchThings, test } from './support/web';

async function checkAccessibility(web: Page, stateName: string) {
  const { violations } = await new AxeBuilder({ page: web }).analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect.soft(problems, stateName).toEqual([]);
}

async function checkDialog(web: Page, buttonName: string) {
  await tapControl(web, buttonName);
  await expect(web.getByRole('dialog')).toBeVisible();
  await checkAccessibility(web, buttonName);
  await web.keyboard.press('Escape');
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.beforeEach(({ web }) => web.emulateMedia({ colorScheme }));

    test('axe finds no violation in the pages', async ({ web }) => {
      await web.goto('/');
      await getControl(web, 'Send code').waitFor();
      await checkAccessibility(web, 'sign-in');
      await launchWeb(web);
      await tapControl(web, 'Film camera', 'link');
      await tapControl(web, 'Select Violin', 'checkbox');
      await checkAccessibility(web, 'table, selection and details');
      await tapControl(web, 'Cards', 'radio');
      await checkAccessibility(web, 'cards');
      await searchThings(web, 'zeppelin');
      await checkAccessibility(web, 'no match');
      await tapControl(web, /^Maintenance/, 'link');
      await checkAccessibility(web, 'maintenance');
      await tapControl(web, 'Settings', 'link');
      await web.context().setOffline(true);
      await checkAccessibility(web, 'settings, offline');
    });

    test('axe finds no violation in the dialogs', async ({ web }) => {
      await launchWeb(web);
      await openThing(web, 'Film camera');
      for (const buttonName of [
        'Edit',
        'Move',
        'Add entry',
        'Enlarge the photo',
        'Plans',
        'More actions',
      ]) {
        await checkDialog(web, buttonName);
      }
      await tapControl(web, 'Edit');
      await tapControl(web, 'Icon and color');
      await checkAccessibility(web, 'icon picker');
    });
  });
}

test('a 360-pixel window reaches the details and the navigation without scrolling sideways', async ({
  web,
}) => {
  await launchWeb(web);
  await web.setViewportSize({ width: 360, height: 740 });

  await openThing(web, 'Film camera');
  await checkAccessibility(web, 'details');
  await tapControl(web, 'Close details');
  await tapControl(web, 'Open navigation');
  await tapControl(web, 'Settings', 'link');

  await expect(getControl(web, 'Sign out')).toBeInViewport({ ratio: 1 });
  expect(await web.evaluate(() => document.documentElement.scrollWidth)).toBe(
    360,
  );
});

test("the Content-Security-Policy allows a dialog's scroll lock on iOS", async ({
  web,
}) => {
  await web.addInitScript(() =>
    Object.defineProperty(navigator, 'userAgentData', {
      value: { platform: 'iPhone' },
    }),
  );
  await launchWeb(web);

  await tapControl(web, 'Plans');

  await expect(web.getByRole('dialog')).toHaveCSS(
    'overscroll-behavior',
    'contain',
  );
});
