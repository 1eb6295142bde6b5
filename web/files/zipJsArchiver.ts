import {
  BlobReader,
  BlobWriter,
  type Entry,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';

import type { Archiver } from '@data/files/Archiver';

/** Converts between the file store's URIs and Blobs. */
interface BlobAccess {
  readBlob(uri: string): Promise<Blob>;
  writeTemporaryBlob(blob: Blob): Promise<string> | string;
  removeTemporaryFile(uri: string): Promise<void>;
}

/** The platform's own compression streams do the work, so no worker script is needed. */
const CODEC_OPTIONS = { useWebWorkers: false };

const NO_COMPRESSION = 0;

export function createZipJsArchiver(blobs: BlobAccess): Archiver {
  async function readEntries(uri: string): Promise<Entry[]> {
    const reader = new ZipReader(
      new BlobReader(await blobs.readBlob(uri)),
      CODEC_OPTIONS,
    );
    // The caller checks the paths, so that its message can name an unsafe one.
    return reader.getEntries({ filenameValidation: 'tolerant' });
  }

  return {
    async createArchive(fileName, sources, { onProgress, signal }) {
      const writer = new ZipWriter(new BlobWriter('application/zip'), {
        ...CODEC_OPTIONS,
        signal,
      });
      for (const [index, { name, uri }] of sources.entries()) {
        const options = name.endsWith('.jpg') ? { level: NO_COMPRESSION } : {};
        await writer.add(
          name,
          new BlobReader(await blobs.readBlob(uri)),
          options,
        );
        onProgress?.((index + 1) / sources.length);
      }
      const blob = await writer.close();
      return {
        uri: await blobs.writeTemporaryBlob(blob),
        fileName,
        bytes: blob.size,
      };
    },

    async listEntries(uri) {
      const entries = await readEntries(uri);
      return entries.map(entry => ({
        path: entry.filename,
        bytes: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      }));
    },

    async extractArchive(uri, { path, onProgress, signal }) {
      const entries = (await readEntries(uri)).filter(
        entry => path === undefined || entry.filename === path,
      );
      const urisByPath = new Map<string, string>();

      async function removeFiles(): Promise<void> {
        await Promise.all(
          [...urisByPath.values()].map(fileUri =>
            blobs.removeTemporaryFile(fileUri),
          ),
        );
      }

      try {
        for (const [index, entry] of entries.entries()) {
          if (!entry.directory) {
            const blob = await entry.getData(new BlobWriter(), {
              checkCrc32: true,
              signal,
            });
            urisByPath.set(
              entry.filename,
              await blobs.writeTemporaryBlob(blob),
            );
          }
          onProgress?.((index + 1) / entries.length);
        }
      } catch (error) {
        await removeFiles();
        throw error;
      }
      return {
        getUri: entryPath => urisByPath.get(entryPath) ?? '',
        removeFiles,
      };
    },
  };
}
