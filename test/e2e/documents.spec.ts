import { readFile } from 'node:fs/promises';
import { expect, type Page, test } from '@playwright/test';

import { getSampleThingId } from '@dev/sample/addHousehold';

import { addThing } from './support/editor';
import { countImages, decodeQrCode, readPageTexts } from './support/pdf';
import {
  fillField,
  getControl,
  getText,
  launchPhone,
  pickFiles,
  tapControl,
  tapTab,
} from './support/phone';

async function chooseMenuItem(
  page: Page,
  menuName: string | RegExp,
  itemName: string,
) {
  await tapControl(page, menuName);
  await tapControl(page, itemName, 'menuitem');
}

/** Creates the PDF and shares it, which the preview does as a download. */
async function createPdf(page: Page) {
  await tapControl(page, 'Create PDF');
  await expect(getControl(page, 'Share')).toBeVisible({ timeout: 60_000 });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapControl(page, 'Share'),
  ]);
  const pdfPath = test.info().outputPath('document.pdf');
  await download.saveAs(pdfPath);
  return readFile(pdfPath);
}

test('a label prints legibly at its start position, and its code opens the Thing', async ({
  page,
}) => {
  const fifthA4Label = { left: 73.25, top: 53.25, width: 63.5, height: 38.1 };
  await launchPhone(page);
  await addThing(page, 'Attic', 'Space');
  await tapTab(page, 'Things');
  await addThing(page, '冬服 Зима', 'Container', 'Attic');
  await chooseMenuItem(page, 'More actions', 'Print label');
  await chooseMenuItem(page, /^Sheet/, 'A4, 21 labels');
  await fillField(page, 'Start at label', '5');

  const pdf = await createPdf(page);

  expect(readPageTexts(pdf)).toHaveLength(1);
  expect(readPageTexts(pdf, fifthA4Label)).toEqual(['冬服 Зима Attic']);
  const url = await decodeQrCode(pdf, fifthA4Label);
  await launchPhone(page, { link: url });
  await expect(getControl(page, '冬服 Зима', 'heading')).toBeVisible();
});

test('the smallest Letter label decodes', async ({ page }) => {
  const lastLetterLabel = {
    left: 144.46,
    top: 241.3,
    width: 66.675,
    height: 25.4,
  };
  await launchPhone(page, { sample: true });
  await tapControl(page, /^Violin/);
  await chooseMenuItem(page, 'More actions', 'Print label');
  await fillField(page, 'Start at label', '30');

  const pdf = await createPdf(page);

  expect(await decodeQrCode(pdf, lastLetterLabel)).toBe(
    `holdall://thing/${getSampleThingId('Violin')}`,
  );
});

test('a contents sheet lists a box and carries its code', async ({ page }) => {
  const topRightCorner = { left: 150, top: 0, width: 60, height: 70 };
  await launchPhone(page, { sample: true });
  await getControl(page, 'Search Things', 'searchbox').fill('Toolbox');
  await tapControl(page, /^Toolbox/);
  await chooseMenuItem(page, 'More actions', 'Print contents sheet');

  const pdf = await createPdf(page);

  expect(readPageTexts(pdf)).toEqual([
    expect.stringContaining(
      'Claw hammer 1 Cordless drill 1 Hand saw 1 Screwdrivers 6',
    ),
  ]);
  expect(await decodeQrCode(pdf, topRightCorner)).toBe(
    `holdall://thing/${getSampleThingId('Toolbox')}`,
  );
});

test('the report shows what is missing, then prints totals, photos and receipts', async ({
  page,
}) => {
  // The sample's purchase dates are offsets from today.
  await page.clock.install({ time: new Date('2027-01-10T12:00') });
  await launchPhone(page, { sample: true });
  await tapTab(page, 'Settings');
  await tapControl(page, /^Insurance report/);
  await chooseMenuItem(page, /^Report on/, 'Study');
  await tapControl(page, 'No receipt, 3 Things');
  await tapControl(page, /^Film camera/);
  await pickFiles(page, 'Add PDF', {
    name: 'camera receipt.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7\n'),
  });
  await expect(getText(page, 'camera receipt.pdf')).toBeVisible();
  await page.evaluate(() => window.preview.navigation.goBack());
  await tapControl(page, 'Close');
  await expect(getControl(page, 'No receipt, 2 Things')).toBeVisible();
  await fillField(page, 'Policy or claim number', 'HO-4471');

  const pdf = await createPdf(page);

  const [cover, items, ...otherPages] = readPageTexts(pdf);
  expect(cover).toContain('HO-4471');
  expect(cover).toContain('Total value in USD $580.00');
  expect(items).toContain('Film camera Mar 1, 2024 1 $320.00 $320.00');
  expect(items).toContain('Serial: RF-482116 Receipt: camera receipt.pdf');
  expect(otherPages).toEqual([]);
  expect(countImages(pdf)).toBe(3);
});
