import type { Archiver } from '@data/files/Archiver';

import type { BlobFileStore } from './BlobFileStore';
import { readBlob } from './readBlob';
import { createZipJsArchiver } from './zipJsArchiver';

export function createBlobArchiver(files: BlobFileStore): Archiver {
  return createZipJsArchiver({
    readBlob,
    writeTemporaryBlob: blob => files.writeTemporaryBlob(blob),
    removeTemporaryFile: uri => files.removeTemporaryFile(uri),
  });
}
