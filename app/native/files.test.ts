import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';

import { StorageFullError } from '@data/errors';

import { files } from './files';
import { TEMPORARY_DIRECTORY, toPath } from './paths';

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));
jest.mock('react-native-blob-util', () => ({
  fs: { ls: require('node:fs/promises').readdir, slice: jest.fn() },
}));

const DISK_FULL = new Error('ENOSPC (No space left on device)');
const MEDIA_URL = 'https://example.com/media/1';

async function storeText(name: string, text: string): Promise<number> {
  return files.importFile(await files.writeTemporaryText('source', text), name);
}

function readStoredText(name: string): string {
  return readFileSync(toPath(files.getUri(name)), 'utf8');
}

function respondWith(getStatus: () => number): void {
  jest.mocked(RNFS.downloadFile).mockImplementation(({ toFile }) => {
    writeFileSync(toFile, 'body');
    const promise = Promise.resolve().then(() => ({
      jobId: 1,
      bytesWritten: 4,
      statusCode: getStatus(),
    }));
    return { jobId: 1, promise };
  });
}

test('lists no names before the first write', async () => {
  expect(await files.listNames()).toEqual([]);
});

test('moveIn stores the file, returns its size and leaves no temporary file', async () => {
  expect(await storeText('a.jpg', 'photo')).toBe(5);

  expect(readStoredText('a.jpg')).toBe('photo');
  expect(readdirSync(TEMPORARY_DIRECTORY)).toEqual([]);
});

test('copy keeps the source', async () => {
  await storeText('a.jpg', 'photo');

  await files.copyFile('a.jpg', 'b.jpg');

  expect(['a.jpg', 'b.jpg'].map(readStoredText)).toEqual(['photo', 'photo']);
});

test('a copy that fills the disk leaves no partial file', async () => {
  await storeText('a.jpg', 'photo');
  jest.mocked(RNFS.copyFile).mockImplementationOnce(async (_source, target) => {
    writeFileSync(target, 'pho');
    throw DISK_FULL;
  });

  await expect(files.copyFile('a.jpg', 'b.jpg')).rejects.toBeInstanceOf(
    StorageFullError,
  );

  expect(await files.listNames()).toEqual(['a.jpg']);
  expect(readdirSync(TEMPORARY_DIRECTORY)).toEqual([]);
});

test('writing text to a full disk rejects with StorageFullError', async () => {
  jest.mocked(RNFS.writeFile).mockRejectedValueOnce(DISK_FULL);

  await expect(
    files.writeTemporaryText('a.csv', 'name'),
  ).rejects.toBeInstanceOf(StorageFullError);
});

test('removing a missing file is not an error', async () => {
  await expect(files.removeFile('missing.jpg')).resolves.toBeUndefined();
});

test('removeTemporaryFile never deletes a stored file', async () => {
  await storeText('a.jpg', 'photo');

  await files.removeTemporaryFile(files.getUri('a.jpg'));

  expect(await files.listNames()).toEqual(['a.jpg']);
});

test('clearTemporary deletes temporary files only', async () => {
  await storeText('a.jpg', 'photo');
  const uri = await files.writeTemporaryText('a.csv', 'name');

  await files.clearTemporaryFiles();

  expect(await RNFS.exists(toPath(uri))).toBe(false);
  expect(await files.listNames()).toEqual(['a.jpg']);
});

test('readBase64 reads only the first byteCount bytes', async () => {
  await storeText('a.pdf', '%PDF-1.7');
  jest
    .mocked(BlobUtil.fs.slice)
    .mockImplementation(async (source, target, start, end) => {
      writeFileSync(target, readFileSync(source).subarray(start, end));
      return target;
    });

  expect(atob(await files.readBase64(files.getUri('a.pdf'), 5))).toBe('%PDF-');
});

test('download sends the headers with a 30 s timeout and stores the body', async () => {
  respondWith(() => 200);
  const headers = { Authorization: 'Bearer token' };

  expect(await files.downloadFile(MEDIA_URL, headers, 'a.jpg')).toBe(200);

  expect(readStoredText('a.jpg')).toBe('body');
  expect(RNFS.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ headers, readTimeout: 30_000 }),
  );
});

test('download stores nothing for a status other than 200', async () => {
  respondWith(() => 404);

  expect(await files.downloadFile(MEDIA_URL, {}, 'a.jpg')).toBe(404);

  expect(await files.listNames()).toEqual([]);
});

test('a failed download stores nothing', async () => {
  respondWith(() => {
    throw new Error('unexpected end of stream');
  });

  await expect(files.downloadFile(MEDIA_URL, {}, 'a.jpg')).rejects.toThrow(
    'end of stream',
  );

  expect(await files.listNames()).toEqual([]);
});

test('a download that iOS reports as resumable rejects', async () => {
  jest.mocked(RNFS.downloadFile).mockImplementation(({ resumable }) => {
    resumable?.();
    return { jobId: 1, promise: new Promise(() => {}) };
  });

  await expect(files.downloadFile(MEDIA_URL, {}, 'a.jpg')).rejects.toThrow(
    'interrupted',
  );
});
