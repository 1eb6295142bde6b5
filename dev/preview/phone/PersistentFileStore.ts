import { clear, createStore, del, entries, set } from 'idb-keyval';

import { StorageFullError } from '@data/errors';
import { BlobFileStore } from '@web/files/BlobFileStore';

const objectStore = createStore('holdall-preview-files', 'files');

/** A BlobFileStore that keeps its files in IndexedDB across reloads. */
export class PersistentFileStore extends BlobFileStore {
  /** Makes every write fail as on a full disk. */
  isFull = false;

  async loadFiles(): Promise<void> {
    for (const [name, blob] of await entries<string, Blob>(objectStore)) {
      await super.writeFile(name, blob);
    }
  }

  override async writeFile(name: string, blob: Blob): Promise<void> {
    if (this.isFull) {
      throw new StorageFullError();
    }
    await set(name, blob, objectStore);
    await super.writeFile(name, blob);
  }

  override async removeFile(name: string): Promise<void> {
    await del(name, objectStore);
    await super.removeFile(name);
  }

  eraseFiles(): Promise<void> {
    return clear(objectStore);
  }
}
