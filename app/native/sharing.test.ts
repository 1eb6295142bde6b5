import { readFileSync, writeFileSync } from 'node:fs';
import Share from 'react-native-share';

import { writeCacheFile } from '@test/native/reactNativeFs';

import { createTemporaryPath, toFileUri, toPath } from './paths';
import { sharing } from './sharing';

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));

async function shareArchive(): Promise<{ uri: string; isShared: boolean }> {
  const path = await createTemporaryPath('Holdall.zip');
  writeFileSync(path, 'zip');
  const uri = toFileUri(path);
  return {
    uri,
    isShared: await sharing.shareFile({
      uri,
      fileName: 'Holdall.zip',
      mime: 'application/zip',
    }),
  };
}

test('shares a temporary file in place when it has its final name', async () => {
  const { uri } = await shareArchive();

  expect(Share.open).toHaveBeenCalledWith({
    url: uri,
    type: 'application/zip',
    failOnCancel: false,
  });
});

test('shares any other file as a copy named fileName', async () => {
  const uri = toFileUri(await writeCacheFile('0b6f.pdf', '%PDF-'));

  await sharing.shareFile({
    uri,
    fileName: 'Drill manual.pdf',
    mime: 'application/pdf',
  });

  const sharedPath = toPath(
    jest.mocked(Share.open).mock.lastCall?.[0].url ?? '',
  );
  expect(sharedPath).toMatch(/\/Drill manual\.pdf$/);
  expect(readFileSync(sharedPath, 'utf8')).toBe('%PDF-');
});

test('resolves with false when the user dismisses the sheet', async () => {
  jest.mocked(Share.open).mockResolvedValueOnce({
    success: false,
    dismissedAction: true,
    message: '',
  });

  expect((await shareArchive()).isShared).toBe(false);
});
