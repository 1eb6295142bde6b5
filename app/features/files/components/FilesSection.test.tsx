import { act, screen } from '@testing-library/react-native';

import { PDF_CONTENT } from '@test/support/maintenance';
import { pressControl, renderApp } from '@test/support/renderApp';
import {
  addThing,
  createSourceFile,
  createTestInventory,
} from '@test/support/testInventory';

async function addFilesOnDetail(contentsByName: Record<string, string>) {
  const inventory = await createTestInventory();
  const { id: thingId } = await addThing(inventory, 'Drill');
  const app = await renderApp({
    inventory,
    route: ['ThingDetail', { thingId }],
  });
  app.services.documentPicker.selection = await Promise.all(
    Object.entries(contentsByName).map(([name, content]) =>
      createSourceFile(inventory.files, name, content),
    ),
  );
  await pressControl('Add PDF');
  return app;
}

test('a file of the wrong type is refused by name, and the others are added', async () => {
  await addFilesOnDetail({ 'notes.txt': 'text', 'receipt.pdf': PDF_CONTENT });

  expect(await screen.findByText('receipt.pdf')).toBeOnTheScreen();
  expect(screen.getByText('“notes.txt” isn’t a PDF.')).toBeOnTheScreen();
});

test('a failed read offers a retry, not the empty state', async () => {
  const inventory = await createTestInventory();
  const { id: thingId } = await addThing(inventory, 'Drill');
  const { query } = inventory.database;
  const querySpy = jest
    .spyOn(inventory.database, 'query')
    .mockImplementation((sql, params) =>
      sql.includes('FROM attachments')
        ? Promise.reject(new Error('disk I/O error'))
        : query(sql, params),
    );
  await renderApp({ inventory, route: ['ThingDetail', { thingId }] });
  await screen.findByText('Couldn’t load the files. Try again');
  expect(screen.queryByText('No files yet')).not.toBeOnTheScreen();

  querySpy.mockRestore();
  await pressControl('Couldn’t load the files. Try again');

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
});

test('a PDF opens, and is shared under its own name', async () => {
  const { services } = await addFilesOnDetail({ 'receipt.pdf': PDF_CONTENT });
  await pressControl(/^receipt\.pdf/);

  await pressControl('Share');

  const { uri } = screen.getByTestId('pdf-view').props;
  expect(services.sharing.sharedFiles).toEqual([
    { uri, fileName: 'receipt.pdf', mime: 'application/pdf' },
  ]);
});

test('a PDF that cannot be shown says what to do', async () => {
  await addFilesOnDetail({ 'receipt.pdf': PDF_CONTENT });
  await pressControl(/^receipt\.pdf/);
  const view = await screen.findByTestId('pdf-view');

  await act(async () => view.props.onError(new Error('Password required')));

  expect(
    screen.getByText(/Share it to open it in another app/),
  ).toBeOnTheScreen();
});

test('deleting a PDF removes its file', async () => {
  const { inventory } = await addFilesOnDetail({ 'receipt.pdf': PDF_CONTENT });
  await pressControl('Remove receipt.pdf');

  await pressControl('Delete');

  await screen.findByText('No files yet');
  expect(await inventory.files.listNames()).toEqual([]);
});
