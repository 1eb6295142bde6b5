import { screen } from '@testing-library/react-native';

import type { Inventory } from '@data/inventory/Inventory';
import { createWorkshop, exportZip } from '@test/support/backups';
import { pressControl, renderApp } from '@test/support/renderApp';
import {
  createSourceFile,
  createTestInventory,
} from '@test/support/testInventory';

async function chooseBackup(inventory: Inventory, zip: Uint8Array) {
  const { services } = await renderApp({ inventory, route: ['RestoreBackup'] });
  services.documentPicker.selection = [
    await createSourceFile(inventory.files, 'backup.zip', zip),
  ];
  await pressControl('Choose a backup');
}

async function exportWorkshop() {
  return exportZip((await createWorkshop()).inventory);
}

test('previews a backup without writing', async () => {
  const inventory = await createTestInventory();

  await chooseBackup(inventory, await exportWorkshop());

  expect(
    await screen.findByText(
      '2 Things, 1 maintenance entry, 1 photo, 1 PDF, 1 tag',
    ),
  ).toBeOnTheScreen();
  expect(inventory.catalog.thingCount).toBe(0);
});

test('restores after the preview', async () => {
  const inventory = await createTestInventory();
  await chooseBackup(inventory, await exportWorkshop());

  await pressControl('Restore');

  expect(
    await screen.findByRole('heading', { name: 'Backup restored' }),
  ).toBeOnTheScreen();
  expect(inventory.catalog.thingCount).toBe(2);
});

test('says when there is nothing to restore', async () => {
  const { inventory } = await createWorkshop();

  await chooseBackup(inventory, await exportZip(inventory));

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('names a file that it refuses', async () => {
  await chooseBackup(
    await createTestInventory(),
    (await exportWorkshop()).subarray(0, 200),
  );

  expect(
    await screen.findByText(/“backup.zip” is incomplete/),
  ).toBeOnTheScreen();
});

test('holds back a backup that exceeds the Free limit', async () => {
  const inventory = await createTestInventory();
  await inventory.runTransaction(transaction =>
    transaction.setMetadata({ thingLimit: 1 }),
  );

  await chooseBackup(inventory, await exportWorkshop());

  expect(
    await screen.findByText(
      /adds 2 Things, and the Free plan has room for 1 more/,
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});
