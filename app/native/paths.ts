import RNFS from 'react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { SourceFile } from '@data/files/FileStore';

import { withStorageErrors } from './storageErrors';

/** Android's backup rules name this directory. */
export const STORE_DIRECTORY = `${RNFS.DocumentDirectoryPath}/attachments`;

/** Inside the cache directory, the only one that Android's share provider serves. */
export const TEMPORARY_DIRECTORY = `${RNFS.CachesDirectoryPath}/temporary`;

/** Reserved by file systems, or parsed as URI syntax by react-native-fs on Android. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%\r\n\t]|^\./g;

/** At three UTF-8 bytes each, this many UTF-16 units fit the 255-byte name limit. */
const MAX_FILE_NAME_LENGTH = 80;

export function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

export function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

/** A long name loses its beginning, so that it keeps its extension. */
export function toSafeFileName(fileName: string): string {
  return fileName
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/^[\udc00-\udfff]/, '')
    .replace(RESERVED_CHARACTERS, '_');
}

/** Returns an unused path that ends in `fileName`, and creates its directory. */
export async function createTemporaryPath(fileName: string): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  await withStorageErrors(() => RNFS.mkdir(directory));
  return `${directory}/${toSafeFileName(fileName)}`;
}

export async function getFileSize(path: string): Promise<number> {
  return (await RNFS.stat(path)).size;
}

export async function removePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** Moves a library's output file to where `clearTemporaryFiles` deletes it. */
export async function moveToTemporary(
  sourcePath: string,
  fileName: string,
): Promise<SourceFile> {
  const path = await createTemporaryPath(fileName);
  await withStorageErrors(() => RNFS.moveFile(sourcePath, path));
  return { uri: toFileUri(path), fileName, bytes: await getFileSize(path) };
}
