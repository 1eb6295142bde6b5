import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';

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
} from './support/phone';
import { getSyncStatus, launchWeb, test } from './support/web';

const AMBIGUOUS_CSV = {
  name: 'things.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    'Item;Room;Price;Purchased\nDrill;Garage;1.084,50;03/04/2024\nSaw;Garage;cheap;',
  ),
};

function openSettings(web: Page) {
  return tapControl(web, 'Settings', 'link');
}

async function importAmbiguousCsv(web: Page) {
  await openSettings(web);
  await tapControl(web, 'Import CSV');
  await pickFiles(web, 'Choose a CSV file', AMBIGUOUS_CSV);
  await getControl(web, /^April 3, 2024/, 'radio').check();
  await tapControl(web, 'Preview');
  await expect(getText(web, 'Row 3 · Price')).toBeVisible();
  await tapControl(web, 'Import 2 Things, skip 1 row');
  await expect(getText(web, '2 Things added')).toBeVisible();
}

test('restore: a backup goes from phone to web and back unchanged', async ({
  page,
  web,
}) => {
  test.slow();
  await launchPhone(page, { sample: true });
  const phoneZipPath = await exportFromPhone(page, 'phone.zip');
  await launchWeb(web, {});

  await openSettings(web);
  await tapControl(web, 'Restore ZIP');
  await pickFiles(web, 'Choose a backup', phoneZipPath);
  await tapControl(web, 'Restore');
  await getText(web, 'Backup restored').waitFor({ timeout: 60_000 });
  await tapControl(web, 'Done');
  await expect(getSyncStatus(web)).toHaveText('Synced', { timeout: 60_000 });

  // After a reload the records come from the server, and the files are cloud-only.
  await web.reload();
  await tapControl(web, 'Export ZIP');
  const webZipPath = await saveDownload(web, 'web.zip', () =>
    tapControl(web, 'Export backup'),
  );
  await page.evaluate(() => window.preview.eraseDevice());
  await launchPhone(page);
  await restoreOnPhone(page, webZipPath);

  expect(unzipBackup(await exportFromPhone(page, 'again.zip'))).toEqual(
    unzipBackup(phoneZipPath),
  );
});

test('the web app refuses a file that is not a backup', async ({ web }) => {
  await launchWeb(web, {});
  await openSettings(web);
  await tapControl(web, 'Restore ZIP');

  await pickFiles(
    web,
    'Choose a backup',
    path.join(__dirname, '../fixtures/csv/sortly.csv'),
  );

  await expect(web.getByRole('alert')).toContainText(
    '“sortly.csv” is incomplete or isn’t a ZIP file',
  );
});

test('the web app imports a spreadsheet and exports it again', async ({
  web,
}) => {
  await launchWeb(web, {});
  await importAmbiguousCsv(web);
  await tapControl(web, 'Done');

  const csvPath = await saveDownload(web, 'things.csv', () =>
    tapControl(web, 'Export CSV'),
  );

  expect(readFileSync(csvPath, 'utf8')).toContain(
    '"Drill","Item","Garage","1","1084.50","USD","2024-04-03"',
  );
});

test('the web app undoes an import', async ({ web }) => {
  await launchWeb(web, {});
  await importAmbiguousCsv(web);

  await tapControl(web, 'Undo');
  await expect(getText(web, 'Import undone')).toBeVisible();
  await tapControl(web, 'Done');
  await tapControl(web, /^Things/, 'link');

  await expect(getText(web, 'No Things yet')).toBeVisible();
});

test('the web app offers no export until the whole inventory has loaded', async ({
  web,
}) => {
  await launchWeb(web);
  await web.route('**/sync/pull*', route => route.abort());

  await web.goto('/settings');

  await expect(getText(web, 'Your Things didn’t load')).toBeVisible();
  await expect(getControl(web, 'Export ZIP')).toBeHidden();
});
