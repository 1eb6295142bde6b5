import { addAttachments } from '@data/attachments/attachmentRepository';
import { importPdf } from '@data/attachments/importFiles';
import { saveEntry } from '@data/maintenance/entryRepository';
import { PDF_CONTENT } from '@test/support/maintenance';
import {
  addEntry,
  addThing,
  createSourceFile,
  createTestInventory,
} from '@test/support/testInventory';

import { readReport, type Report } from './readReport';

async function createHome() {
  const inventory = await createTestInventory();
  const garage = await addThing(inventory, 'Garage', { kind: 'space' });
  const loft = await addThing(inventory, 'Loft', {
    kind: 'space',
    parentId: garage.id,
  });
  const box = await addThing(inventory, 'Box', {
    kind: 'container',
    parentId: garage.id,
  });
  const saw = await addThing(inventory, 'Saw', {
    parentId: box.id,
    value: '0.10',
    quantity: 3,
  });
  await addThing(inventory, 'Tent', {
    parentId: loft.id,
    value: '200',
    currency: 'EUR',
  });
  await addThing(inventory, 'Bike', { value: '500' });
  return { inventory, garage, box, saw };
}

function listNamesBySection({ sections }: Report) {
  return sections.map(({ title, items }) => [
    title,
    items.map(({ name }) => name),
  ]);
}

test('each Thing is listed under its nearest space', async () => {
  const { inventory } = await createHome();

  expect(listNamesBySection(await readReport(inventory, {}))).toEqual([
    ['Garage', ['Box', 'Saw']],
    ['Garage › Loft', ['Tent']],
    ['Not in a space', ['Bike']],
  ]);
});

test('the totals of a space count quantities and nested spaces, per currency', async () => {
  const { inventory, garage } = await createHome();

  expect((await readReport(inventory, { spaceId: garage.id })).totals).toEqual([
    { amount: '200.00', currency: 'EUR' },
    { amount: '0.30', currency: 'USD' },
  ]);
});

test('a Thing that is selected with its container counts once', async () => {
  const { inventory, box, saw } = await createHome();

  const report = await readReport(inventory, { thingIds: [saw.id, box.id] });

  expect(listNamesBySection(report)).toEqual([['Garage', ['Box', 'Saw']]]);
});

test('a space that has a value is an item of its own section', async () => {
  const inventory = await createTestInventory();
  await addThing(inventory, 'Shed', { kind: 'space', value: '900' });

  expect(listNamesBySection(await readReport(inventory, {}))).toEqual([
    ['Shed', ['Shed']],
  ]);
});

test('a Thing’s PDFs are its receipts, and those of its entries are not', async () => {
  const { inventory, saw } = await createHome();
  const createPdf = async (fileName: string) =>
    importPdf(
      inventory,
      await createSourceFile(inventory.files, fileName, PDF_CONTENT),
    );
  await addAttachments(inventory, saw.id, [await createPdf('receipt.pdf')]);
  const entry = await addEntry(inventory, saw.id);
  await saveEntry(inventory, {
    id: entry.id,
    fields: entry,
    attachments: { added: [await createPdf('service.pdf')], removedIds: [] },
  });

  const { items } = await readReport(inventory, { thingIds: [saw.id] });

  expect(items).toMatchObject([{ receiptNames: ['receipt.pdf'] }]);
});
