import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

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
  saveDocuments: jest.fn(),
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

describe('saveDocument', () => {
  const file = {
    uri: 'file:///cache/Holdall%20backup.zip',
    fileName: 'Holdall backup.zip',
    mime: 'application/zip',
  };
  const document = { uri: 'content://documents/2', name: file.fileName };

  test('copies the file under its name and type', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ ...document, error: null }]);

    expect(await documentPicker.saveDocument(file)).toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/Holdall%20backup.zip'],
      fileName: 'Holdall backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('resolves with false when the user cancels', async () => {
    jest
      .mocked(saveDocuments)
      .mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.saveDocument(file)).toBe(false);
  });

  test('rejects when the response holds an error', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ ...document, error: 'No output stream found' }]);

    await expect(documentPicker.saveDocument(file)).rejects.toThrow(
      'No output stream found',
    );
  });

  test('a full disk rejects with StorageFullError', async () => {
    jest
      .mocked(saveDocuments)
      .mockRejectedValue(new Error('write failed: ENOSPC'));

    await expect(documentPicker.saveDocument(file)).rejects.toBeInstanceOf(
      StorageFullError,
    );
  });
});
