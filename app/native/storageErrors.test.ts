import RNFS from 'react-native-fs';

import { StorageFullError } from '@data/errors';

import { withStorageErrors } from './storageErrors';

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));

test.each([
  new Error('write failed: ENOSPC (No space left on device)'),
  { code: 'ENSCOCOAERRORDOMAIN640', message: 'Nicht genügend Speicherplatz' },
  { code: 4, message: 'database or disk is full' },
])('maps %p to StorageFullError', async error => {
  await expect(
    withStorageErrors(() => Promise.reject(error)),
  ).rejects.toBeInstanceOf(StorageFullError);
});

test('attributes a failure without a cause to a nearly full disk', async () => {
  jest
    .mocked(RNFS.getFSInfo)
    .mockResolvedValueOnce({ freeSpace: 4096, totalSpace: 1e11 });

  await expect(
    withStorageErrors(() => Promise.reject(new Error("Can't save the image."))),
  ).rejects.toBeInstanceOf(StorageFullError);
});

test('keeps any other error', async () => {
  const error = new Error('EACCES');

  await expect(withStorageErrors(() => Promise.reject(error))).rejects.toBe(
    error,
  );
});
