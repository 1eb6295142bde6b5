import { clear, createStore, del, entries, set } from 'idb-keyval';

import { StorageFullError } from '@data/errors';
import { BlobFileStore } from '@web/files/BlobFileStore';

const objectStore = createStore('holdall-preview-files', 'files');

/** A BlobFileStore that keeps its files in IndexedDB across reloads. */
export class PersistentFileStore extends BlobFileStore {
  /** Makes every write fail as on a full disk. */
  isFull = false;

  async load(): Promise<void> {
    for (const [name, blob] of await entries<string, Blob>(objectStore)) {
      await super.write(name, blob);
    }
  }

  override async write(name: string, blob: Blob): Promise<void> {
    if (this.isFull) {
      throw new StorageFullError();
    }
    await set(name, blob, objectStore);
    await super.write(name, blob);
  }

  override async remove(name: string): Promise<void> {
    await del(name, objectStore);
    await super.remove(name);
  }

  erase(): Promise<void> {
    return clear(objectStore);
  }
}
