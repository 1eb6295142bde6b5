import { screen, waitFor } from '@testing-library/react-native';

import { StorageFullError } from '@data/errors';
import { getStoredName } from '@data/records/attachment';
import { createWorkshop } from '@test/support/backups';
import { chooseShare } from '@test/support/chooseShare';
import { createTestServices } from '@test/support/createTestServices';
import { pressControl, pressTab, renderApp } from '@test/support/renderApp';
import { createTestInventory } from '@test/support/testInventory';

test('tells a guest in Settings that this device holds the only copy', async () => {
  await renderApp({
    preferences: { lastExportAt: '2026-03-01T12:00:00.000Z' },
  });

  await pressTab('Settings');

  expect(await screen.findByText(/holds the only copy/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Export, Last export: Mar 1, 2026/ }),
  ).toBeOnTheScreen();
});

test('hands the backup to the share sheet and records the date', async () => {
  const { inventory } = await createWorkshop();
  const { services, store } = await renderApp({ inventory, route: ['Export'] });

  await pressControl('Export backup');
  await chooseShare();

  await waitFor(() =>
    expect(store.getState().preferences.lastExportAt).not.toBeNull(),
  );
  expect(services.sharing.sharedFiles).toMatchObject([
    {
      fileName: expect.stringMatching(/^Holdall backup \d{4}-\d\d-\d\d\.zip$/),
      mime: 'application/zip',
    },
  ]);
});

test('records no date when the share sheet is dismissed', async () => {
  const { services, store } = await renderApp({ route: ['Export'] });
  services.sharing.isDismissed = true;

  await pressControl('Export backup');
  await chooseShare();

  expect(
    await screen.findByRole('button', { name: 'Save or share' }),
  ).toBeOnTheScreen();
  expect(store.getState().preferences.lastExportAt).toBeNull();
});

describe('saving to an Android device', () => {
  async function renderExport() {
    const inventory = await createTestInventory();
    const services = {
      ...createTestServices(inventory),
      platform: 'android' as const,
    };
    return renderApp({ inventory, services, route: ['Export'] });
  }

  async function saveBackup() {
    await pressControl('Export backup');
    await pressControl('Save to device');
  }

  test('hands the backup to the file picker and records the date', async () => {
    const { services, store } = await renderExport();

    await saveBackup();

    expect(await screen.findByText('File saved')).toBeOnTheScreen();
    expect(services.documentPicker.savedFiles).toMatchObject([
      { fileName: expect.stringMatching(/\.zip$/), mime: 'application/zip' },
    ]);
    expect(store.getState().preferences.lastExportAt).not.toBeNull();
  });

  test('records no date when the file picker is cancelled', async () => {
    const { services, store } = await renderExport();
    services.documentPicker.isSaveCancelled = true;

    await saveBackup();

    expect(screen.getByRole('button', { name: 'Save or share' })).toBeEnabled();
    expect(store.getState().preferences.lastExportAt).toBeNull();
  });

  test('reports a failed write and records no date', async () => {
    const { services, store } = await renderExport();
    jest
      .spyOn(services.documentPicker, 'saveDocument')
      .mockRejectedValue(new StorageFullError());

    await saveBackup();

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(store.getState().preferences.lastExportAt).toBeNull();
  });
});

test('names a missing file before anything is shared', async () => {
  const { inventory, pdf } = await createWorkshop();
  await inventory.files.removeFile(getStoredName(pdf));
  const { services } = await renderApp({ inventory, route: ['Export'] });

  await pressControl('Export backup');

  expect(await screen.findByText('Manual.pdf')).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('says when the device is out of storage', async () => {
  const { inventory } = await createWorkshop();
  const services = createTestServices(inventory);
  jest
    .spyOn(services.archiver, 'createArchive')
    .mockRejectedValue(new StorageFullError());
  await renderApp({ inventory, services, route: ['Export'] });

  await pressControl('Export backup');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

/** Starts an export that stays at 40% until it is aborted. */
async function startStalledExport() {
  const { services, navigation } = await renderApp({ route: ['Export'] });
  jest.spyOn(services.archiver, 'createArchive').mockImplementation(
    (_fileName, _sources, { onProgress, signal }) =>
      new Promise((_, reject) => {
        onProgress?.(0.4);
        signal?.addEventListener('abort', reject);
      }),
  );
  await pressControl('Export backup');
  await screen.findByRole('progressbar', {
    name: 'Packing your backup',
    value: { now: 40 },
  });
  return navigation;
}

test('asks before closing stops a running export', async () => {
  const navigation = await startStalledExport();

  await pressControl('Close');
  await pressControl('Stop and close');

  expect(navigation.getCurrentRoute()?.name).not.toBe('Export');
});

test('shows progress and can be stopped', async () => {
  await startStalledExport();

  await pressControl('Stop');

  expect(
    await screen.findByRole('button', { name: 'Export backup' }),
  ).toBeOnTheScreen();
});
