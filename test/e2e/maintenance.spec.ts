import { expect, type Page, test } from '@playwright/test';

import { addThing } from './support/editor';
import {
  fillField,
  getControl,
  getText,
  launchPhone,
  tapControl,
  tapTab,
} from './support/phone';

async function chooseDate(page: Page, label: string, date: string) {
  await tapControl(page, new RegExp(`^${label}, `));
  await tapControl(page, date);
}

/** Adds a mower and an oil change dated 1 June 2026, and ends on Home. */
async function addOilChange(page: Page, nextDue: string) {
  await addThing(page, 'Mower');
  await tapControl(page, 'Add entry');
  await fillField(page, 'Title', 'Oil change');
  await chooseDate(page, 'Date', '2026-06-01');
  await tapControl(page, /^Date, /);
  await chooseDate(page, 'Next due', nextDue);
  await tapControl(page, 'Save');
  await expect(getControl(page, /^Oil change, Jun 1, 2026/)).toBeVisible();
  await tapTab(page, 'Things');
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2026-06-15T12:00') });
  await launchPhone(page);
});

test('acceptance 11: a Thing whose next due date was yesterday shows Overdue', async ({
  page,
}) => {
  await addOilChange(page, '2026-06-14');

  await expect(getControl(page, /^Mower/).getByText('Overdue')).toBeVisible();
});

test('a job due today becomes overdue at midnight, without a restart', async ({
  page,
}) => {
  await addOilChange(page, '2026-06-15');
  const badge = getControl(page, /^Mower/).getByText('Overdue');
  await page.clock.pauseAt(new Date('2026-06-15T23:59:00'));
  await expect(getControl(page, /^Mower/)).toBeVisible();
  await expect(badge).toBeHidden();

  await page.clock.runFor('01:00');

  await expect(badge).toBeVisible();
});

test('two taps log an overdue job and clear Overdue', async ({ page }) => {
  await addOilChange(page, '2026-06-14');
  await tapTab(page, 'Maintenance');

  await tapControl(page, 'Log Oil change');
  await tapControl(page, 'Save');

  await expect(getText(page, 'Nothing due')).toBeVisible();
});

test('the first due date asks for permission, and its reminder opens the Thing', async ({
  page,
}) => {
  const countRequests = () =>
    page.evaluate(() => window.preview.notifications.requestCount);
  const listReminders = () =>
    page.evaluate(() => window.preview.notifications.scheduled);
  expect(await countRequests()).toBe(0);

  await addOilChange(page, '2026-06-20');

  await expect.poll(listReminders).toMatchObject([
    {
      title: 'Mower',
      body: 'Due today: Oil change',
      date: new Date('2026-06-20T09:00'),
    },
  ]);
  expect(await countRequests()).toBe(1);

  const [reminder] = await listReminders();
  await page.evaluate(
    url => window.preview.links.receiveUrl(url),
    reminder!.url,
  );
  await expect(getText(page, 'Next due Jun 20, 2026')).toBeVisible();

  await tapTab(page, 'Settings');
  await tapControl(page, 'Reminders', 'switch');
  await expect.poll(listReminders).toEqual([]);
});
