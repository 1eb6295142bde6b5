import { StorageFullError } from '@data/errors';

import { createPreferenceStorage } from './preferenceStorage';

const mockStorage = { getItem: jest.fn(), setItem: jest.fn() };

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockStorage,
}));

test('reads the stored value', async () => {
  mockStorage.getItem.mockImplementation(async key => `value of ${key}`);

  expect(await createPreferenceStorage().getItem('sort')).toBe('value of sort');
});

test('a full disk rejects with StorageFullError', async () => {
  mockStorage.setItem.mockRejectedValue(new Error('database or disk is full'));

  await expect(
    createPreferenceStorage().setItem('sort', 'name'),
  ).rejects.toBeInstanceOf(StorageFullError);
});
