import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { Sharing } from '@app/services/Device';

import {
  createTemporaryPath,
  TEMPORARY_DIRECTORY,
  toFileUri,
  toPath,
  toSafeFileName,
} from './paths';
import { withStorageErrors } from './storageErrors';

/** The receiver sees the name on disk, and Android shares only from the cache directory. */
async function getShareablePath(
  path: string,
  fileName: string,
): Promise<string> {
  if (
    path.startsWith(`${TEMPORARY_DIRECTORY}/`) &&
    path.endsWith(`/${toSafeFileName(fileName)}`)
  ) {
    return path;
  }
  const copyPath = await createTemporaryPath(fileName);
  await withStorageErrors(() => RNFS.copyFile(path, copyPath));
  return copyPath;
}

export const sharing: Sharing = {
  async shareFile({ uri, fileName, mime }) {
    const path = await getShareablePath(toPath(uri), fileName);
    const result = await Share.open({
      url: toFileUri(path),
      type: mime,
      failOnCancel: false,
    });
    return result.success;
  },
};
