import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type { ArchiveOptions, Archiver } from '@data/files/Archiver';

import {
  createTemporaryPath,
  getFileSize,
  removePath,
  toFileUri,
  toPath,
} from './paths';
import { withStorageErrors } from './storageErrors';

/** Reports the progress of `write`, and deletes `outputPath` if it fails. */
async function writeOutput(
  outputPath: string,
  { onProgress }: ArchiveOptions,
  write: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await withStorageErrors(write);
  } catch (error) {
    await removePath(outputPath);
    throw error;
  } finally {
    subscription.remove();
  }
}

/**
 * The library streams from file to file. On both platforms it verifies checksums,
 * creates no symbolic link and refuses a path outside the output directory. With its
 * patch, it stops at an entry that outgrows its stated size.
 */
export const archiver: Archiver = {
  async createArchive(fileName, sources, options) {
    const path = await createTemporaryPath(fileName);
    await writeOutput(path, options, () =>
      zip(
        sources.map(source => toPath(source.uri)),
        path,
        { compressionLevel: BEST_SPEED, signal: options.signal },
      ),
    );
    return { uri: toFileUri(path), fileName, bytes: await getFileSize(path) };
  },

  async listEntries(uri) {
    const entries = await listContents(toPath(uri));
    return entries.map(({ path, size, isEncrypted }) => ({
      path,
      bytes: size,
      isEncrypted,
    }));
  },

  async extractArchive(uri, options) {
    const directory = await createTemporaryPath('extracted');
    const entries = options.path === undefined ? undefined : [options.path];
    await writeOutput(directory, options, () =>
      unzip(toPath(uri), directory, { entries, signal: options.signal }),
    );
    return {
      getUri: path => toFileUri(`${directory}/${path}`),
      removeFiles: () => removePath(directory),
    };
  },
};
