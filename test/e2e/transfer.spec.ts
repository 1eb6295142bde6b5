import path from 'node:path';
import { expect, test } from '@playwright/test';

import household from '@dev/sample/household.json';

import {
  exportFromPhone,
  restoreOnPhone,
  saveDownload,
  unzipBackup,
} from './support/backups';
import {
  getControl,
  getText,
  launchPhone,
  pickFiles,
  tapControl,
  tapTab,
} from './support/phone';

const SPREADSHEET_PATH = path.join(
  __dirname,
  '../fixtures/csv/spreadsheet.csv',
);

test('an exported ZIP opens in unzip with every record and file', async ({
  page,
}) => {
  await launchPhone(page, { sample: true });

  const backup = unzipBackup(await exportFromPhone(page, 'backup.zip'));

  const { things } = household;
  expect(backup.things.map(thing => thing.name).sort()).toEqual(
    things.map(thing => thing.name).sort(),
  );
  expect(backup.entries).toHaveLength(
    things.flatMap<unknown>(thing => thing.entries ?? []).length,
  );
  expect(backup.tagLinks).toHaveLength(
    things.filter(thing => thing.tagUid).length,
  );
  expect(backup.files).toHaveLength(
    things.flatMap(thing => thing.pictures ?? []).length,
  );
  for (const { id, bytes } of backup.attachments) {
    expect(backup.files).toContainEqual(
      expect.objectContaining({ name: `${id}.jpg`, bytes }),
    );
  }
});

test('restore: export, wipe and restore give the same records and files', async ({
  page,
}) => {
  await launchPhone(page, { sample: true });
  const zipPath = await exportFromPhone(page, 'before.zip');
  await page.evaluate(() => window.preview.eraseDevice());
  await launchPhone(page);
  await expect(getText(page, 'No Things yet')).toBeVisible();

  await restoreOnPhone(page, zipPath);
  await launchPhone(page);

  expect(unzipBackup(await exportFromPhone(page, 'after.zip'))).toEqual(
    unzipBackup(zipPath),
  );
});

test('an imported spreadsheet appears on Home', async ({ page }) => {
  await launchPhone(page);
  await tapTab(page, 'Settings');
  await tapControl(page, /^Import a spreadsheet/);

  await pickFiles(page, 'Choose a CSV file', SPREADSHEET_PATH);
  await tapControl(page, 'Preview');
  await tapControl(page, 'Import 6 Things');
  await tapControl(page, 'Done');
  await tapTab(page, 'Things');

  await expect(
    getControl(page, /^Cordless drill, .*Garage › Toolbox/),
  ).toBeVisible();
});

test('importing an exported spreadsheet changes nothing', async ({ page }) => {
  await launchPhone(page, { sample: true });
  await tapTab(page, 'Settings');
  await tapControl(page, /^Export a spreadsheet/);
  const csvPath = await saveDownload(page, 'things.csv', () =>
    tapControl(page, 'Export CSV'),
  );

  await tapControl(page, /^Import a spreadsheet/);
  await pickFiles(page, 'Choose a CSV file', csvPath);
  await tapControl(page, 'Preview');

  await expect(
    getText(
      page,
      `${household.things.length} rows match what you already have.`,
    ),
  ).toBeVisible();
  await expect(getControl(page, 'Nothing to import')).toBeDisabled();
});
