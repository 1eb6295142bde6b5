import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import {
  fillField,
  getControl,
  getSamplePicturePath,
  getText,
  pickFiles,
  tapControl,
} from './support/phone';
import {
  getDetailPanel,
  getSyncStatus,
  getThingLink,
  launchWeb,
  openThing,
  searchThings,
  test,
} from './support/web';

const PDF = {
  name: 'manual.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

function getRow(web: Page, name: string) {
  return web
    .getByRole('row')
    .filter({ has: web.getByRole('link', { name, exact: true }) });
}

async function chooseFromMenu(web: Page, label: string) {
  await tapControl(web, 'More actions');
  await tapControl(web, label, 'menuitem');
}

async function sendPhoto(web: Page, eventType: 'drop' | 'paste', jpeg: Buffer) {
  await web.evaluate(
    ([type, bytes]) => {
      const transfer = new DataTransfer();
      transfer.items.add(
        new File([new Uint8Array(bytes)], 'photo.jpg', { type: 'image/jpeg' }),
      );
      document.body.dispatchEvent(
        type === 'drop'
          ? new DragEvent(type, { bubbles: true, dataTransfer: transfer })
          : new ClipboardEvent(type, {
              bubbles: true,
              clipboardData: transfer,
            }),
      );
    },
    [eventType, [...jpeg]] as const,
  );
}

async function downloadFile(web: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    web.waitForEvent('download'),
    tapControl(web, buttonName),
  ]);
  return readFile(await download.path());
}

async function reloadWhenSynced(web: Page) {
  await expect(getSyncStatus(web)).toHaveText('Synced');
  await web.reload();
}

test.beforeEach(({ web }) => launchWeb(web));

test('a new Thing is stored with its parent, value and photo', async ({
  web,
}) => {
  await tapControl(web, 'Add a Thing');
  await fillField(web, 'Name', 'Cello');
  await fillField(web, 'Value', '1,850');
  await tapControl(web, 'Inside: Top level');
  await tapControl(web, 'Attic', 'option');
  await pickFiles(web, /^Choose photos/, getSamplePicturePath('violin.jpg'));
  await getControl(web, 'Remove violin.jpg').waitFor();

  await tapControl(web, 'Save');

  await expect(getText(web, 'Saved “Cello”')).toBeVisible();
  await web.reload();
  await expect(getRow(web, 'Cello')).toContainText(/Attic.*\$1,850/);
  await expect(getRow(web, 'Cello').locator('img')).toBeVisible();
});

test('an invalid amount is refused beside its field', async ({ web }) => {
  await tapControl(web, 'Add a Thing');
  await fillField(web, 'Name', 'Cello');
  await fillField(web, 'Value', 'a lot');

  await tapControl(web, 'Save');

  await expect(getControl(web, 'Value', 'textbox')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
});

test('Escape asks before it discards typed text', async ({ web }) => {
  await tapControl(web, 'Add a Thing');
  await fillField(web, 'Name', 'Cello');

  await web.keyboard.press('Escape');
  await tapControl(web, 'Keep editing');

  await expect(getControl(web, 'Name', 'textbox')).toHaveValue('Cello');
});

for (const eventType of ['drop', 'paste'] as const) {
  test(`a photo added by ${eventType} is resized and loses its metadata`, async ({
    web,
  }) => {
    const jpeg = await sharp({
      create: { width: 3000, height: 1500, channels: 3, background: 'teal' },
    })
      .withExif({ IFD0: { Artist: 'Owner' } })
      .jpeg()
      .toBuffer();
    await openThing(web, 'Cordless drill');

    await sendPhoto(web, eventType, jpeg);

    await tapControl(web, 'Enlarge the photo');
    const { width, height, exif } = await sharp(
      await downloadFile(web, 'Download'),
    ).metadata();
    expect({ width, height, exif }).toEqual({
      width: 2048,
      height: 1024,
      exif: undefined,
    });
  });
}

test('a PDF comes back from the server unchanged', async ({ web }) => {
  await openThing(web, 'Violin');
  await pickFiles(web, 'Add PDF', PDF);
  await getControl(web, /^manual\.pdf/).waitFor();
  await reloadWhenSynced(web);

  await tapControl(web, /^manual\.pdf/);

  expect(await downloadFile(web, 'Download')).toEqual(PDF.buffer);
});

test("a PDF opens in the browser's viewer", async ({ web }) => {
  // Chromium's headless shell reports no viewer.
  await web.evaluate(() =>
    Object.defineProperty(navigator, 'pdfViewerEnabled', { value: true }),
  );
  await openThing(web, 'Violin');
  await pickFiles(web, 'Add PDF', PDF);

  await tapControl(web, /^manual\.pdf/);

  const type = await web
    .getByTitle('manual.pdf', { exact: true })
    .evaluate(
      async (viewer: HTMLObjectElement) =>
        (await (await fetch(viewer.data)).blob()).type,
    );
  expect(type).toBe('application/pdf');
});

test('a duplicate has the photos of its original', async ({ web }) => {
  await openThing(web, 'Film camera');

  await chooseFromMenu(web, 'Duplicate');
  await expect(web.getByRole('button', { name: /^Remove .*jpg/ })).toHaveCount(
    3,
  );
  await tapControl(web, 'Save');

  await expect(getControl(web, 'Film camera copy', 'heading')).toBeVisible();
  await expect(getControl(web, 'Photo 3')).toBeVisible();
});

test('a pasted list stops at the Free limit and keeps the other names', async ({
  web,
}) => {
  const names = Array.from({ length: 29 }, (_, index) => `Cup ${index + 1}`);
  await tapControl(web, 'Add a Thing');
  await tapControl(web, 'Paste a list instead');
  await fillField(web, 'Names, one a line', names.join('\n'));

  await tapControl(web, 'Add the first 27');

  await expect(getText(web, 'You have 50 of 50 Things')).toBeVisible();
  await expect(getControl(web, 'Names, one a line', 'textbox')).toHaveValue(
    'Cup 28\nCup 29',
  );
});

test('Undo reverts the move of a selection', async ({ web }) => {
  await tapControl(web, 'Select Violin', 'checkbox');
  await tapControl(web, 'Select Telescope', 'checkbox');
  await tapControl(web, 'Move');
  await tapControl(web, 'Attic', 'option');
  await expect(getRow(web, 'Telescope')).toContainText('Attic');

  await tapControl(web, 'Undo');

  await expect(getRow(web, 'Violin')).toContainText('Living room');
  await expect(getRow(web, 'Telescope')).toContainText('Study');
});

test('Undo reverts the deletion of a selection', async ({ web }) => {
  await tapControl(web, 'Select Violin', 'checkbox');
  await tapControl(web, 'Select Telescope', 'checkbox');
  await tapControl(web, 'Delete');
  await tapControl(web, 'Delete');
  await expect(getThingLink(web, 'Violin')).toBeHidden();

  await tapControl(web, 'Undo');

  await expect(getThingLink(web, 'Violin')).toBeVisible();
  await expect(getThingLink(web, 'Telescope')).toBeVisible();
});

test('dragging a row onto the tree moves the Thing', async ({ web }) => {
  await getRow(web, 'Violin').dragTo(
    web.getByRole('navigation').getByRole('link', { name: 'Box A' }),
  );

  await expect(getRow(web, 'Violin')).toContainText('Garage › Box A');
});

test('a space cannot move into its own container', async ({ web }) => {
  await openThing(web, 'Garage');

  await tapControl(web, 'Move');
  await tapControl(web, 'Box A', 'option');

  await expect(getText(web, "Can't put a Thing inside itself")).toBeVisible();
});

test('Recently deleted restores a Thing', async ({ web }) => {
  await openThing(web, 'Violin');
  await chooseFromMenu(web, 'Delete');
  await tapControl(web, 'Delete');
  await tapControl(web, 'Settings', 'link');
  await tapControl(web, 'Open Recently deleted');

  await tapControl(web, 'Restore Violin');

  await tapControl(web, /^Things/, 'link');
  await searchThings(web, 'Violin');
  await expect(getThingLink(web, 'Violin')).toBeVisible();
});

test('an entry with a past due date makes its Thing overdue until it is deleted', async ({
  web,
}) => {
  await openThing(web, 'Telescope');
  await tapControl(web, 'Add entry');
  await fillField(web, 'Title', 'Collimate');
  await fillField(web, 'Date', '2020-01-01');
  await web.getByLabel('Repeat').selectOption('year');
  await tapControl(web, 'Save');
  await expect(getRow(web, 'Telescope')).toContainText('Overdue');

  await tapControl(web, 'Edit Collimate');
  await tapControl(web, 'Delete entry');
  await tapControl(web, 'Delete');

  await expect(getDetailPanel(web)).not.toContainText('Collimate');
  await expect(getRow(web, 'Telescope')).not.toContainText('Overdue');
});

test('Mark done takes a job out of Overdue', async ({ web }) => {
  await tapControl(web, /^Maintenance/, 'link');

  await tapControl(web, /^Mark done: Replace light seals/);
  await tapControl(web, 'Save');

  await expect(web.getByRole('navigation')).toContainText('1 overdue');
});
