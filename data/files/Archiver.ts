import type { ProgressListener } from '@data/values/forEachInBatches';

import type { SourceFile } from './FileStore';

export interface ArchiveEntry {
  /** As the archive states it: it can point outside the archive. */
  path: string;
  /** The stated uncompressed size. */
  bytes: number;
  isEncrypted: boolean;
}

export interface ArchiveOptions {
  onProgress?: ProgressListener;
  signal?: AbortSignal;
}

export interface Extraction {
  /** Returns the URI of an extracted entry, a temporary file. */
  getUri(path: string): string;
  /** Deletes the extracted files that were not moved elsewhere. */
  removeFiles(): Promise<void>;
}

/** Reads and writes ZIP files. A write that fails leaves no partial file. */
export interface Archiver {
  /**
   * Writes a temporary ZIP without directories. Each `name` must be the last
   * segment of its `uri`'s path, because the phone's library cannot rename.
   */
  createArchive(
    fileName: string,
    sources: { name: string; uri: string }[],
    options: ArchiveOptions,
  ): Promise<SourceFile>;
  /** Lists the entries without extracting. Rejects when the file is not a complete ZIP. */
  listEntries(uri: string): Promise<ArchiveEntry[]>;
  /** Extracts the entry at `path`, or all entries. Rejects on a wrong checksum or size. */
  extractArchive(
    uri: string,
    options: ArchiveOptions & { path?: string },
  ): Promise<Extraction>;
}
