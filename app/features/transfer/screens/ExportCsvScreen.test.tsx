import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { screen, waitFor } from '@testing-library/react-native';

import { chooseShare } from '@test/support/chooseShare';
import type { TestServices } from '@test/support/createTestServices';
import { pressControl, renderApp } from '@test/support/renderApp';
import { addThing, createTestInventory } from '@test/support/testInventory';

async function exportText({ sharing }: TestServices): Promise<string> {
  await pressControl('Export CSV');
  await chooseShare();
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return readFileSync(fileURLToPath(sharing.sharedFiles[0]!.uri), 'utf8');
}

test('shares only the Things of the chosen space', async () => {
  const inventory = await createTestInventory();
  const garage = await addThing(inventory, 'Garage', { kind: 'space' });
  await addThing(inventory, 'Drill', { parentId: garage.id });
  await addThing(inventory, 'Violin');
  const { services } = await renderApp({ inventory, route: ['ExportCsv'] });
  await pressControl('Include, Everything');
  await pressControl('Garage', 'menuitem');

  const text = await exportText(services);

  expect(text).toContain('Drill');
  expect(text).not.toContain('Violin');
});

test('shares only the selected Things', async () => {
  const inventory = await createTestInventory();
  const drill = await addThing(inventory, 'Drill');
  await addThing(inventory, 'Saw');
  const { services } = await renderApp({
    inventory,
    route: ['ExportCsv', { thingIds: [drill.id] }],
  });

  const text = await exportText(services);

  expect(text).toContain('Drill');
  expect(text).not.toContain('Saw');
});

test('has nothing to export without Things', async () => {
  await renderApp({ route: ['ExportCsv'] });

  expect(
    await screen.findByRole('button', { name: 'Export CSV' }),
  ).toBeDisabled();
});
