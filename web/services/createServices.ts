import { configureStore, type Store } from '@reduxjs/toolkit';
import initSqlJs from 'sql.js';
import sqliteUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { sessionSlice } from '@data/account/sessionSlice';
import { createSqlJsDatabase } from '@data/database/sqlJsDatabase';
import { type Inventory, openInventory } from '@data/inventory/Inventory';
import { SyncClient } from '@data/sync/SyncClient';
import { syncSlice } from '@data/sync/syncSlice';
import { BlobFileStore } from '@web/files/BlobFileStore';
import { canvasImageResizer } from '@web/files/canvasImageResizer';

export interface Services {
  inventory: Inventory;
  store: Store;
  syncClient: SyncClient;
}

function subscribeToNetwork(
  listener: (isConnected: boolean) => void,
): () => void {
  const notifyListener = (): void => listener(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener('online', notifyListener, {
    signal: controller.signal,
  });
  window.addEventListener('offline', notifyListener, {
    signal: controller.signal,
  });
  notifyListener();
  return () => controller.abort();
}

/** The records and files are in the page's memory only, and end with the page. */
export async function createServices(): Promise<Services> {
  const sqlite = await initSqlJs({ locateFile: () => sqliteUrl });
  const inventory = await openInventory({
    database: createSqlJsDatabase(new sqlite.Database()),
    files: new BlobFileStore(),
    imageResizer: canvasImageResizer,
    // navigator.language is "C" in some Linux browsers, and Intl throws on that tag.
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
  });
  const store = configureStore({
    reducer: { session: sessionSlice.reducer, sync: syncSlice.reducer },
  });
  const syncClient = new SyncClient({
    apiUrl: window.location.origin,
    dispatch: store.dispatch,
    inventory,
    keychain: null,
    network: { subscribe: subscribeToNetwork },
  });
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      void syncClient.resumeSync();
    }
  });
  return { inventory, store, syncClient };
}
