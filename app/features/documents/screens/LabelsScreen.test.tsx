import { fireEvent, screen } from '@testing-library/react-native';

import { StorageFullError } from '@data/errors';
import { getPageTexts } from '@test/support/documents';
import { typeText } from '@test/support/editor';
import { pressControl, renderApp } from '@test/support/renderApp';
import { addThing, createTestInventory } from '@test/support/testInventory';

async function openLabels() {
  const inventory = await createTestInventory();
  const box = await addThing(inventory, 'Box', { kind: 'container' });
  await addThing(inventory, 'Saw', { parentId: box.id });
  return renderApp({ inventory, route: ['Labels'] });
}

test('without a selection, the containers get labels, and the PDF can be shared', async () => {
  const { services } = await openLabels();

  await pressControl('Create PDF');
  await pressControl('Share');

  expect(services.pdfPrinter.documents.map(getPageTexts)).toEqual([['Box']]);
  expect(services.sharing.sharedFiles).toMatchObject([
    { fileName: 'Holdall labels.pdf' },
  ]);
});

test('a start position beyond the sheet is refused', async () => {
  const { services } = await openLabels();
  await typeText('Start at label', '31');

  await pressControl('Create PDF');

  expect(screen.getByText('Enter a number from 1 to 30')).toBeOnTheScreen();
  expect(services.pdfPrinter.documents).toEqual([]);
});

test('a failure to print is shown', async () => {
  const { services } = await openLabels();
  jest
    .spyOn(services.pdfPrinter, 'createPdf')
    .mockRejectedValue(new StorageFullError());

  await pressControl('Create PDF');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test('an empty inventory has nothing to label', async () => {
  await renderApp({ route: ['Labels'] });

  expect(await screen.findByText('Nothing to label')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create PDF' })).toBeNull();
});

test('shows the label of a first Thing that is added from the empty state', async () => {
  await renderApp({ route: ['Labels'] });
  await pressControl('Add Thing');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Drill');

  await pressControl('Save');
  await pressControl('Back');

  expect(await screen.findByText('1 label on 1 sheet')).toBeOnTheScreen();
});
