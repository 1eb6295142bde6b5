import { expect, type Page, test } from '@playwright/test';

import { addThing, saveEditor } from './support/editor';
import {
  fillField,
  getControl,
  getSamplePicturePath,
  getText,
  launchPhone,
  pickFiles,
  tapControl,
} from './support/phone';

async function enterDrillWithPhoto(page: Page) {
  await tapControl(page, 'Add Thing');
  await fillField(page, 'Name', 'Cordless drill');
  await pickFiles(page, 'Library', getSamplePicturePath('screwdriver.jpg'));
  await expect(getControl(page, 'Remove photo 1')).toBeVisible();
}

function getDrillPhoto(page: Page) {
  return getControl(page, /^Cordless drill/).locator('img');
}

async function createParent(page: Page, kind: string, name: string) {
  await tapControl(page, `New ${kind}`);
  await fillField(page, 'Name', name);
  await tapControl(page, 'Save');
  await expect(
    getControl(page, new RegExp(`^${name},`), 'radio'),
  ).toBeChecked();
}

test('acceptance 2: a Thing with a photo shows as a card and as a compact row', async ({
  page,
}) => {
  await launchPhone(page);
  await enterDrillWithPhoto(page);
  await saveEditor(page);
  await tapControl(page, 'Back');
  await expect(getControl(page, 'Cards', 'radio')).toBeChecked();
  await expect(getDrillPhoto(page)).toHaveJSProperty('naturalWidth', 512);

  await tapControl(page, 'Compact list', 'radio');

  await expect(getDrillPhoto(page)).toHaveJSProperty('clientWidth', 48);
});

test('acceptance 3: the 51st Thing opens the paywall and is not created', async ({
  page,
}) => {
  const names = Array.from({ length: 50 }, (_, index) => `Book ${index + 1}`);
  await launchPhone(page);
  await page.evaluate(() =>
    window.preview.navigation.navigate('AddFromList', { parentId: null }),
  );
  await fillField(page, 'Names, one a line', names.join('\n'));
  await tapControl(page, 'Add');
  await expect(page.getByLabel('50 of 50 Things used')).toBeVisible();

  await tapControl(page, 'Add Thing');
  await fillField(page, 'Name', 'Cordless drill');
  await tapControl(page, 'Save');

  await expect(getText(page, 'Plans')).toBeVisible();
  await tapControl(page, 'Close');
  await expect(getControl(page, 'Name', 'textbox')).toHaveValue(
    'Cordless drill',
  );
  await launchPhone(page);
  await expect(page.getByLabel('50 of 50 Things used')).toBeVisible();
});

test('acceptance 4: a space cannot be put in its own container', async ({
  page,
}) => {
  await launchPhone(page);
  await addThing(page, 'Garage', 'Space');
  await tapControl(page, 'Back');
  await addThing(page, 'Box A', 'Container', 'Garage');
  await tapControl(page, 'Back');
  await tapControl(page, /^Garage/);
  await tapControl(page, 'Edit');
  await tapControl(page, /^Inside/);

  await tapControl(page, /^Box A,/, 'radio');

  await expect(getText(page, "Can't put a Thing inside itself")).toBeVisible();
  await tapControl(page, 'Done');
  await expect(getControl(page, 'Inside, Top level')).toBeVisible();
});

test('a new user puts a photographed drill in a box in a garage, and finds it after a restart', async ({
  page,
}) => {
  await launchPhone(page, { onboarded: false });
  await tapControl(page, 'Start without account');
  await enterDrillWithPhoto(page);
  await tapControl(page, /^Inside/);
  await createParent(page, 'space', 'Garage');
  await createParent(page, 'container', 'Box A');
  await tapControl(page, 'Done');
  await saveEditor(page);

  await launchPhone(page, { onboarded: false });
  await getControl(page, 'Search Things', 'searchbox').fill('drill');

  await expect(getControl(page, /^Cordless drill/)).toContainText(
    'Garage › Box A',
  );
  await expect(getDrillPhoto(page)).toHaveJSProperty('naturalWidth', 512);
});

for (const timezoneId of ['Pacific/Auckland', 'Pacific/Honolulu']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('2023-12-31 saved five times stays 2023-12-31', async ({ page }) => {
      await page.clock.install({ time: '2023-12-15T12:00:00Z' });
      await launchPhone(page);
      await tapControl(page, 'Add Thing');
      await fillField(page, 'Name', 'Violin');
      await tapControl(page, /^Purchase date/);
      await tapControl(page, '2023-12-31');
      await saveEditor(page);

      for (let saveCount = 2; saveCount <= 5; saveCount++) {
        await tapControl(page, 'Edit');
        await fillField(page, 'Notes', `Save ${saveCount}`);
        await saveEditor(page);
      }

      await expect(getText(page, 'Save 5')).toBeVisible();
      await expect(getText(page, 'Dec 31, 2023')).toBeVisible();
    });
  });
}
