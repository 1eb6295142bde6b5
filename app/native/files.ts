import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';

import type { FileStore } from '@data/files/FileStore';

import {
  createTemporaryPath,
  getFileSize,
  removePath,
  STORE_DIRECTORY,
  TEMPORARY_DIRECTORY,
  toFileUri,
  toPath,
} from './paths';
import { withStorageErrors } from './storageErrors';

const DOWNLOAD_TIMEOUT_MS = 30_000;

function getStorePath(name: string): string {
  return `${STORE_DIRECTORY}/${name}`;
}

/**
 * Deletes a result of `createTemporaryPath` with its directory, or a deeper
 * file alone. A path outside the temporary directory is left as it is.
 */
async function removeTemporaryPath(path: string): Promise<void> {
  if (path.startsWith(`${TEMPORARY_DIRECTORY}/`)) {
    const relativePath = path.slice(TEMPORARY_DIRECTORY.length + 1);
    const isDirectChild = relativePath.split('/').length === 2;
    await removePath(
      isDirectChild ? path.slice(0, path.lastIndexOf('/')) : path,
    );
  }
}

async function withScratchFile<Result>(
  handlePath: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = await createTemporaryPath('scratch');
  try {
    return await withStorageErrors(() => handlePath(path));
  } finally {
    await removeTemporaryPath(path);
  }
}

/** A rename within one volume, so the store never holds a partial file. */
async function moveToStore(sourcePath: string, name: string): Promise<void> {
  await RNFS.mkdir(STORE_DIRECTORY);
  // iOS refuses to move onto an existing file.
  await removePath(getStorePath(name));
  await RNFS.moveFile(sourcePath, getStorePath(name));
}

function downloadToPath(
  url: string,
  headers: Record<string, string>,
  path: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // iOS reports an interrupted download here and never settles the promise.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    }).promise.then(result => resolve(result.statusCode), reject);
  });
}

export const files: FileStore = {
  getUri(name) {
    return toFileUri(getStorePath(name));
  },

  async listNames() {
    // Runs at each launch. RNFS.readdir would read every file's attributes.
    return (await RNFS.exists(STORE_DIRECTORY))
      ? BlobUtil.fs.ls(STORE_DIRECTORY)
      : [];
  },

  async importFile(sourceUri, name) {
    await withStorageErrors(() => moveToStore(toPath(sourceUri), name));
    await removeTemporaryPath(toPath(sourceUri));
    return getFileSize(getStorePath(name));
  },

  copyFile(sourceName, targetName) {
    return withScratchFile(async path => {
      await RNFS.copyFile(getStorePath(sourceName), path);
      await moveToStore(path, targetName);
    });
  },

  removeFile(name) {
    return removePath(getStorePath(name));
  },

  readBase64(uri, byteCount) {
    if (byteCount === undefined) {
      return RNFS.readFile(toPath(uri), 'base64');
    }
    // RNFS.read declares NSInteger pointers, which the New Architecture rejects on iOS.
    return withScratchFile(async path => {
      await BlobUtil.fs.slice(toPath(uri), path, 0, byteCount);
      return RNFS.readFile(path, 'base64');
    });
  },

  async writeTemporaryText(fileName, text) {
    const path = await createTemporaryPath(fileName);
    try {
      await withStorageErrors(() => RNFS.writeFile(path, text, 'utf8'));
    } catch (error) {
      await removeTemporaryPath(path);
      throw error;
    }
    return toFileUri(path);
  },

  removeTemporaryFile(uri) {
    return removeTemporaryPath(toPath(uri));
  },

  clearTemporaryFiles() {
    return removePath(TEMPORARY_DIRECTORY);
  },

  async getUploadPart(name, mime) {
    // Rejects for a missing file, which the upload would report as a network failure.
    await getFileSize(getStorePath(name));
    return { uri: files.getUri(name), name, type: mime };
  },

  downloadFile(url, headers, name) {
    return withScratchFile(async path => {
      const status = await downloadToPath(url, headers, path);
      if (status === 200) {
        await moveToStore(path, name);
      }
      return status;
    });
  },
};
