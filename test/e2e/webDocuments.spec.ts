import { expect, type Page } from '@playwright/test';

import { countImages, decodeQrCode, readPageTexts } from './support/pdf';
import { fillField, getText, tapControl } from './support/phone';
import { launchWeb, openThing, test } from './support/web';

/** Presses the button that opens the print dialog, and returns what "Save as PDF" would. */
async function printToPdf(page: Page, buttonName: string) {
  const request = await page.evaluateHandle(() => {
    const state = { isMade: false };
    window.print = () => {
      state.isMade = true;
    };
    return state;
  });
  await tapControl(page, buttonName);
  await page.waitForFunction(({ isMade }) => isMade, request);
  return page.pdf({ preferCSSPageSize: true });
}

test('the web app prints a label whose code decodes', async ({ web }) => {
  const secondLetterLabel = {
    left: 74.61,
    top: 12.7,
    width: 66.675,
    height: 25.4,
  };
  await launchWeb(web);
  await openThing(web, 'Violin');
  const thingId = new URL(web.url()).pathname.split('/').at(-1);
  await tapControl(web, 'More actions');
  await tapControl(web, 'Print label', 'menuitem');
  await web
    .getByLabel('Sheet', { exact: true })
    .selectOption('Letter, 30 labels');
  await web.getByLabel('Start at label').fill('2');

  const pdf = await printToPdf(web, 'Print');

  expect(readPageTexts(pdf)).toEqual(['Violin Living room']);
  expect(await decodeQrCode(pdf, secondLetterLabel)).toBe(
    `holdall://thing/${thingId}`,
  );
});

test('the web app prints the report with its cloud photos', async ({ web }) => {
  await web.emulateMedia({ colorScheme: 'dark' });
  await launchWeb(web);
  await tapControl(web, 'Settings', 'link');
  await tapControl(web, 'Create report');
  await web.getByLabel('Report on').selectOption('Study');
  await getText(web, 'No value: 1 Thing').click();
  await expect(
    web.getByRole('button', { name: 'Edit Camera bag' }),
  ).toBeVisible();
  await fillField(web, 'Policyholder', '<b>Sam</b>');

  const pdf = await printToPdf(web, 'Print or save PDF');

  expect(readPageTexts(pdf)).toEqual([
    expect.stringMatching(/<b>Sam<\/b>.*Total value in USD \$580\.00/),
    expect.stringContaining('Serial: RF-482116'),
  ]);
  expect(countImages(pdf)).toBe(3);
});
