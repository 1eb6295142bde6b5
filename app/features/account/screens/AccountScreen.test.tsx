import { act, screen, waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { listCloudOnlyFiles } from '@data/account/storedData';
import { addAttachments } from '@data/attachments/attachmentRepository';
import type { AttachmentDraft } from '@data/records/attachment';
import { pressControl, pressTab } from '@test/support/renderApp';
import { renderSignedInApp } from '@test/support/renderSignedInApp';
import { addThing, createTestInventory } from '@test/support/testInventory';

const FILE_COUNT = 5;
/** The number of downloads that run at once. */
const STARTED_COUNT = 3;

function createCloudOnlyPdf(): AttachmentDraft {
  return {
    id: createUuid(),
    type: 'file',
    fileName: 'Manual.pdf',
    bytes: 100,
    hasFile: false,
    hasThumbnail: false,
    remoteKey: createUuid(),
  };
}

async function createInventoryWithCloudOnlyPdfs() {
  const inventory = await createTestInventory();
  const drill = await addThing(inventory, 'Drill');
  const pdfs = Array.from({ length: FILE_COUNT }, createCloudOnlyPdf);
  await addAttachments(inventory, drill.id, pdfs);
  return inventory;
}

/** Starts a sign-out whose downloads stay pending until `finishDownloads`. */
async function startSignOutDownload() {
  const app = await renderSignedInApp({
    inventory: await createInventoryWithCloudOnlyPdfs(),
  });
  let resolveStatus: (status: number) => void;
  const response = new Promise<number>(resolve => (resolveStatus = resolve));
  const downloadFile = jest
    .spyOn(app.inventory.files, 'downloadFile')
    .mockReturnValue(response);
  await pressTab('Settings');
  await pressControl(/^Account & Sync/);
  await pressControl('Sign out');
  await pressControl('Keep data');
  await pressControl('Download');
  await waitFor(() =>
    expect(downloadFile).toHaveBeenCalledTimes(STARTED_COUNT),
  );

  async function finishDownloads() {
    resolveStatus(200);
    await waitFor(async () =>
      expect(
        (await listCloudOnlyFiles(app.inventory.database)).length,
      ).toBeLessThanOrEqual(FILE_COUNT - STARTED_COUNT),
    );
    await act(() => app.inventory.runTransaction(() => undefined));
  }

  return { ...app, downloadFile, finishDownloads };
}

test('the sign-out completes after the download', async () => {
  const { downloadFile, finishDownloads } = await startSignOutDownload();

  await finishDownloads();

  expect(await screen.findByText('Back up your Things')).toBeOnTheScreen();
  expect(downloadFile).toHaveBeenCalledTimes(FILE_COUNT);
});

test('leaving the screen cancels the download and the sign-out', async () => {
  const { downloadFile, finishDownloads, navigation, services } =
    await startSignOutDownload();

  await act(async () => navigation.goBack());
  await finishDownloads();

  expect(downloadFile).toHaveBeenCalledTimes(STARTED_COUNT);
  expect(await services.keychain.getToken()).toBe('token');
  expect(screen.queryByText(/^Couldn’t download/)).not.toBeOnTheScreen();
});
