import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Archiver } from '@data/files/Archiver';
import { createZipJsArchiver } from '@web/files/zipJsArchiver';

import type { NodeFileStore } from './nodeFileStore';

/** The web app's archiver on real files, for tests and benchmarks. */
export function createNodeArchiver(files: NodeFileStore): Archiver {
  return createZipJsArchiver({
    readBlob: async uri =>
      new Blob([new Uint8Array(await readFile(fileURLToPath(uri)))]),
    async writeTemporaryBlob(blob) {
      const filePath = await files.createTemporaryPath('blob');
      await writeFile(filePath, new Uint8Array(await blob.arrayBuffer()));
      return pathToFileURL(filePath).href;
    },
    removeTemporaryFile: uri => files.removeTemporaryFile(uri),
  });
}
