import { addAttachments } from '@data/attachments/attachmentRepository';
import type { Inventory } from '@data/inventory/Inventory';
import { getThumbnailName } from '@data/records/attachment';
import { getPageTexts } from '@test/support/documents';
import {
  addThing,
  createPhotoDraft,
  createTestInventory,
} from '@test/support/testInventory';

import { buildReport } from './buildReport';
import { readReport } from './readReport';

const OPTIONS = {
  paper: 'a4',
  ownerName: '',
  reference: '',
  today: '2026-06-01',
  locale: 'en-US',
  download: null,
} as const;

async function buildWholeReport(
  inventory: Inventory,
  options: Partial<Parameters<typeof buildReport>[2]> = {},
) {
  const result = await buildReport(inventory, await readReport(inventory, {}), {
    ...OPTIONS,
    ...options,
  });
  return { ...result, pageTexts: getPageTexts(result.document) };
}

async function createRooms(thingCountsByName: Record<string, number>) {
  const inventory = await createTestInventory();
  for (const [name, thingCount] of Object.entries(thingCountsByName)) {
    const room = await addThing(inventory, name, { kind: 'space' });
    for (let index = 0; index < thingCount; index++) {
      await addThing(inventory, `Chair ${index + 1}`, {
        parentId: room.id,
        value: '10',
      });
    }
  }
  return inventory;
}

async function createPhotographedVase() {
  const inventory = await createTestInventory();
  const vase = await addThing(inventory, 'Vase');
  const photo = await createPhotoDraft(inventory);
  await addAttachments(inventory, vase.id, [photo]);
  return { inventory, photo };
}

test('a row shows the serial, the purchase date, the quantity and both values', async () => {
  const inventory = await createTestInventory();
  await addThing(inventory, 'Chair', {
    serial: '<A1>',
    purchaseDate: '2024-03-01',
    quantity: 6,
    value: '40',
  });

  const { pageTexts } = await buildWholeReport(inventory);

  expect(pageTexts[1]).toContain(
    'Chair Serial: &lt;A1&gt; Mar 1, 2024 6 $40.00 $240.00',
  );
});

test('a long section repeats its heading on the next page', async () => {
  const { pageTexts } = await buildWholeReport(
    await createRooms({ Attic: 12 }),
  );

  expect(pageTexts[2]).toMatch(
    /^Attic Continued .* Chair 12 .* Subtotal \$120\.00/,
  );
});

test('the cover gives the page on which each space starts', async () => {
  const { pageTexts } = await buildWholeReport(
    await createRooms({ Attic: 12, Study: 1 }),
  );

  expect(pageTexts[0]).toContain('Attic 12 $120.00 2 Study 1 $10.00 3');
  expect(pageTexts[2]).toContain('Study 1 item');
});

test('a photo is embedded, and the progress reaches 1', async () => {
  const { inventory } = await createPhotographedVase();
  const onProgress = jest.fn();

  const { document } = await buildWholeReport(inventory, { onProgress });

  expect(document.pages[1]?.source).toContain(
    'src="data:image/jpeg;base64,/9j/',
  );
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('a photo that cannot be read is counted and marked', async () => {
  const { inventory, photo } = await createPhotographedVase();
  await inventory.files.removeFile(getThumbnailName(photo));

  const { pageTexts, unavailablePhotoCount } =
    await buildWholeReport(inventory);

  expect(unavailablePhotoCount).toBe(1);
  expect(pageTexts[1]).toContain('Photo not available Vase');
});

test('more than 3,000 Things are refused', async () => {
  const inventory = await createRooms({ Attic: 1 });
  const report = await readReport(inventory, {});
  const items = Array.from({ length: 3001 }, () => report.items[0]!);

  await expect(
    buildReport(inventory, { ...report, items }, OPTIONS),
  ).rejects.toThrow('A report holds up to 3,000 Things');
});
