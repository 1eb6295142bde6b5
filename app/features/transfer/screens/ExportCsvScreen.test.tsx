import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/support/renderApp';
import { addThing, createTestInventory } from '@test/support/testInventory';

test('shares only the selected Things', async () => {
  const inventory = await createTestInventory();
  const drill = await addThing(inventory, 'Drill');
  await addThing(inventory, 'Saw');
  const { services } = await renderApp({
    inventory,
    route: ['ExportCsv', { thingIds: [drill.id] }],
  });

  await pressControl('Export CSV');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const text = readFileSync(
    fileURLToPath(services.sharing.sharedFiles[0]!.uri),
    'utf8',
  );
  expect(text).toContain('Drill');
  expect(text).not.toContain('Saw');
});

test('has nothing to export without Things', async () => {
  await renderApp({ route: ['ExportCsv'] });

  expect(
    await screen.findByRole('button', { name: 'Export CSV' }),
  ).toBeDisabled();
});
