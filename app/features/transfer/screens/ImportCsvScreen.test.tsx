import { screen } from '@testing-library/react-native';

import { listThings, readCsvFixture } from '@test/support/csvImport';
import { pressControl, renderApp } from '@test/support/renderApp';
import { createSourceFile } from '@test/support/testInventory';

async function chooseFile(content: string | Uint8Array) {
  const { inventory, services } = await renderApp({ route: ['ImportCsv'] });
  services.documentPicker.selection = [
    await createSourceFile(inventory.files, 'things.csv', content),
  ];
  await pressControl('Choose a CSV file');
  return inventory;
}

async function confirmImport(label: string) {
  await pressControl('Preview');
  await pressControl(label);
  await screen.findByRole('heading', { name: 'Import complete' });
}

test('imports a spreadsheet with the suggested columns', async () => {
  const inventory = await chooseFile(readCsvFixture('spreadsheet.csv'));

  await confirmImport('Import 6 Things');

  expect(await listThings(inventory)).toContainEqual(
    expect.objectContaining({
      name: 'Cordless drill',
      path: 'Garage › Toolbox',
      value: '84.50',
    }),
  );
});

test('undoes an import', async () => {
  const inventory = await chooseFile('Name,Room\nDrill,Garage');
  await confirmImport('Import 2 Things');

  await pressControl('Undo');

  expect(
    await screen.findByRole('heading', { name: 'Import undone' }),
  ).toBeOnTheScreen();
  expect(inventory.catalog.thingCount).toBe(0);
});

test('lets the user choose the column of names', async () => {
  const inventory = await chooseFile('Gegenstand\nSäge');
  expect(await screen.findByRole('button', { name: 'Preview' })).toBeDisabled();

  await pressControl('Gegenstand, Custom detail');
  await pressControl('Name', 'menuitem');
  await confirmImport('Import 1 Thing');

  expect(await listThings(inventory)).toMatchObject([{ name: 'Säge' }]);
});

test('asks about an ambiguous date', async () => {
  const inventory = await chooseFile('Name,Purchased\nDrill,03/04/2024');
  expect(await screen.findByRole('button', { name: 'Preview' })).toBeDisabled();

  await pressControl(/^April 3, 2024/, 'radio');
  await confirmImport('Import 1 Thing');

  expect(await listThings(inventory)).toMatchObject([
    { purchaseDate: '2024-04-03' },
  ]);
});

test('shows each problem by row and column', async () => {
  await chooseFile('Name,Price\nDrill,5\nSaw,cheap');

  await pressControl('Preview');

  expect(await screen.findByText('Row 3 · Price')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Import 1 Thing, skip 1 row' }),
  ).toBeEnabled();
});

test('says how many Things fit the Free plan, and imports those', async () => {
  const inventory = await chooseFile(`Name\n${'Cup\n'.repeat(60)}`);
  await pressControl('Preview');
  await screen.findByText(/^50 of 60 new Things fit in the Free plan/);

  await pressControl('Import 50 of 60 Things');

  expect(await screen.findByText('50 Things added')).toBeOnTheScreen();
  expect(inventory.catalog.thingCount).toBe(50);
});

test('refuses a file that is not UTF-8', async () => {
  await chooseFile(Buffer.from('Name\nCafé', 'latin1'));

  expect(
    await screen.findByText(/“things.csv” isn’t UTF-8 text/),
  ).toBeOnTheScreen();
});

test('returns from the preview to the columns', async () => {
  await chooseFile('Name\nDrill');
  await pressControl('Preview');

  await pressControl('Back');

  expect(await screen.findByText('Import each column as')).toBeOnTheScreen();
});

test('asks before closing drops a changed column', async () => {
  await chooseFile('Name,Room\nDrill,Garage');
  await pressControl('Room, Location');
  await pressControl('Notes', 'menuitem');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
