import { screen, waitFor } from '@testing-library/react-native';

import { listAttachments } from '@data/attachments/attachmentRepository';
import { deleteEntry, listEntries } from '@data/maintenance/entryRepository';
import { LIMITS } from '@data/records/limits';
import { addToDate, getToday } from '@data/values/calendarDate';
import { typeText } from '@test/support/editor';
import {
  createDueMower,
  getDateFromToday,
  PDF_CONTENT,
} from '@test/support/maintenance';
import { pressControl, renderApp } from '@test/support/renderApp';
import {
  addThing,
  createJpeg,
  createSourceFile,
  createTestInventory,
} from '@test/support/testInventory';

async function openNewEntry() {
  const inventory = await createTestInventory();
  const { id: thingId } = await addThing(inventory, 'Mower');
  const app = await renderApp({
    inventory,
    route: ['EntryEditor', { thingId }],
  });
  await typeText('Title', 'Oil change');

  async function attachPdf(fileName: string, content: Uint8Array | string) {
    app.services.documentPicker.selection = [
      await createSourceFile(inventory.files, fileName, content),
    ];
    await pressControl('Attach PDF');
  }

  async function saveEntry() {
    await pressControl('Save');
    await waitFor(() =>
      expect(app.navigation.getCurrentRoute()?.name).toBe('Home'),
    );
    return (await listEntries(inventory.database, thingId))[0]!;
  }

  return { ...app, thingId, attachPdf, saveEntry };
}

async function chooseRepeat(label: string) {
  await pressControl(/^Repeat/);
  await pressControl(label, 'menuitem');
}

test('an entry is saved with its fields and the date of today', async () => {
  const { saveEntry } = await openNewEntry();
  await typeText('Cost', '7,45');
  await typeText('Notes', '10W-30');

  expect(await saveEntry()).toMatchObject({
    title: 'Oil change',
    date: getToday(),
    cost: '7.45',
    notes: '10W-30',
  });
});

test.each([
  ['Title', ' ', 'Enter a title'],
  ['Cost', '-1', 'Must be 0 or more'],
])('the %s "%s" is refused beside its field', async (label, text, message) => {
  await openNewEntry();
  await typeText(label, text);

  await pressControl('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a repeat fills in the next due date', async () => {
  const { saveEntry } = await openNewEntry();

  await chooseRepeat('Monthly');
  await typeText('Number of months', '3');

  expect(await saveEntry()).toMatchObject({
    repeatInterval: { count: 3, unit: 'month' },
    nextDue: addToDate(getToday(), 3, 'month'),
  });
});

test('a repeat can be turned off again', async () => {
  const { saveEntry } = await openNewEntry();
  await chooseRepeat('Weekly');

  await chooseRepeat('Never');

  expect((await saveEntry()).repeatInterval).toBeNull();
});

test('a photo and a PDF are saved with the entry', async () => {
  const { inventory, services, thingId, attachPdf, saveEntry } =
    await openNewEntry();
  services.photoLibrary.selection = [
    await createSourceFile(inventory.files, 'blade.jpg', await createJpeg()),
  ];
  await pressControl('Library');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await attachPdf('invoice.pdf', PDF_CONTENT);
  await screen.findByText('invoice.pdf');

  const entry = await saveEntry();

  expect(await listAttachments(inventory.database, thingId)).toMatchObject([
    { fileName: 'blade.jpg', maintenanceId: entry.id },
    { fileName: 'invoice.pdf', maintenanceId: entry.id },
  ]);
});

test.each([
  [
    '“manual.pdf” is larger than 25 MB.',
    () => Buffer.alloc(LIMITS.fileBytes + 1, PDF_CONTENT),
  ],
  ['“manual.pdf” isn’t a PDF.', () => 'plain text'],
])('the draft stays when %s', async (message, createContent) => {
  const { attachPdf } = await openNewEntry();

  await attachPdf('manual.pdf', createContent());

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil change');
});

test('Cancel asks before it drops typed text', async () => {
  await openNewEntry();

  await pressControl('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('editing the title keeps a due date that differs from the repeat', async () => {
  const { inventory, thingId } = await createDueMower(5, {
    repeatInterval: { count: 1, unit: 'year' },
  });
  await renderApp({ inventory, route: ['ThingDetail', { thingId }] });
  await pressControl(/^Oil change/);
  await typeText('Title', 'Oil and filter');

  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: /^Oil and filter/ }),
  ).toBeOnTheScreen();
  expect(inventory.catalog.getThing(thingId)?.nextDue).toBe(
    getDateFromToday(5),
  );
});

test('a deleted entry leaves the log', async () => {
  const { inventory, thingId } = await createDueMower(5);
  await renderApp({ inventory, route: ['ThingDetail', { thingId }] });
  await pressControl(/^Oil change/);

  await pressControl('Delete entry');
  await pressControl('Delete');

  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});

test('an entry that was deleted elsewhere says so', async () => {
  const { inventory, thingId, entryId } = await createDueMower(5);
  await deleteEntry(inventory, entryId);

  await renderApp({ inventory, route: ['EntryEditor', { thingId, entryId }] });

  expect(await screen.findByText('This entry was deleted')).toBeOnTheScreen();
});
