import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { StorageFullError } from '@data/errors';
import { writeCacheFile } from '@test/native/reactNativeFs';

import { documentPicker } from './documentPicker';
import { TEMPORARY_DIRECTORY, toFileUri } from './paths';

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { pdf: 'application/pdf' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const OPTIONS = { type: 'pdf', allowMultiple: true } as const;
const sourceUri = 'content://documents/1';

beforeEach(() => {
  (pick as jest.Mock).mockResolvedValue([
    { uri: sourceUri, name: 'Receipt #7.pdf' },
  ]);
});

test('returns a temporary copy under the original name', async () => {
  const localUri = toFileUri(await writeCacheFile('copy.pdf', '%PDF-'));
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri, localUri }]);

  expect(await documentPicker.pickDocuments(OPTIONS)).toEqual([
    {
      uri: expect.stringContaining(TEMPORARY_DIRECTORY),
      fileName: 'Receipt #7.pdf',
      bytes: 5,
    },
  ]);
  expect(pick).toHaveBeenCalledWith({
    type: 'application/pdf',
    allowMultiSelection: true,
  });
});

test('returns no documents when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocuments(OPTIONS)).toEqual([]);
});

test('a copy that fills the disk rejects with StorageFullError', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'ENOSPC' }]);

  await expect(documentPicker.pickDocuments(OPTIONS)).rejects.toBeInstanceOf(
    StorageFullError,
  );
});
