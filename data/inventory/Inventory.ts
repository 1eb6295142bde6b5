import { Mutex } from 'async-mutex';

import { Catalog } from '@data/catalog/Catalog';
import { CatalogIndex } from '@data/catalog/CatalogIndex';
import {
  selectAllSummaries,
  selectSummaries,
} from '@data/catalog/selectSummaries';
import type { Database } from '@data/database/Database';
import { migrateDatabase } from '@data/database/migrations';
import type { FileStore } from '@data/files/FileStore';
import type { ImageResizer } from '@data/files/ImageResizer';

import { checkThingChanges } from './checkThingChanges';
import { type Metadata, selectMetadata } from './metadata';
import { Transaction } from './Transaction';

export interface InventoryOptions {
  database: Database;
  files: FileStore;
  imageResizer: ImageResizer;
  locale: string;
  /** Returns the device's time in epoch milliseconds. */
  getTime?: () => number;
}

export interface InventoryChange {
  /** Only a `local` change has something to push. */
  origin: 'local' | 'sync';
  tableNames: ReadonlySet<string>;
  thingIds: ReadonlySet<string>;
}

type ChangeListener = (change: InventoryChange) => void;

/** One owner's records and files. Every write goes through `runTransaction`. */
export class Inventory {
  readonly database: Database;
  readonly files: FileStore;
  readonly imageResizer: ImageResizer;
  readonly locale: string;
  readonly getTime: () => number;
  catalog: Catalog;

  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();

  constructor(
    options: InventoryOptions,
    private readonly index: CatalogIndex,
    public metadata: Metadata,
    /** Whether this launch created the database. */
    readonly isNew: boolean,
  ) {
    this.database = options.database;
    this.files = options.files;
    this.imageResizer = options.imageResizer;
    this.locale = options.locale;
    this.getTime = options.getTime ?? (() => Date.now());
    this.catalog = new Catalog(index);
  }

  /** Returns the function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Runs `prepare` while no other write runs, then commits what it buffered in
   * one transaction. If `prepare` or a rule throws, nothing is written.
   */
  runTransaction<Result>(
    prepare: (transaction: Transaction) => Promise<Result> | Result,
    origin: InventoryChange['origin'] = 'local',
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const now = new Date(this.getTime() + this.metadata.serverOffsetMs);
      const transaction = new Transaction(now.toISOString());
      const result = await prepare(transaction);
      if (transaction.tableNames.size > 0) {
        await this.commitTransaction(transaction);
        const { tableNames, thingIds } = transaction;
        this.listeners.forEach(notify =>
          notify({ origin, tableNames, thingIds }),
        );
      }
      return result;
    });
  }

  private async commitTransaction(transaction: Transaction): Promise<void> {
    checkThingChanges(
      this.catalog,
      transaction.changes,
      this.metadata.thingLimit,
    );
    await this.database.executeBatch(transaction.buildStatements());
    if (transaction.tableNames.has('metadata')) {
      this.metadata = { ...this.metadata, ...transaction.metadata };
    }

    // The next launch removes any file whose deletion fails here.
    await Promise.allSettled(
      transaction.obsoleteFileNames.map(name => this.files.removeFile(name)),
    );

    const thingIds = [...transaction.thingIds];
    if (thingIds.length > 0) {
      const summaries = await selectSummaries(
        this.database,
        thingIds,
        transaction.getWrittenThings(),
      );
      this.index.updateSummaries(thingIds, summaries);
      this.catalog = new Catalog(this.index);
    }
  }
}

/** Migrates the database and loads the catalog. A failure changes no stored data. */
export async function openInventory(
  options: InventoryOptions,
): Promise<Inventory> {
  const storedVersion = await migrateDatabase(options.database);
  const [metadata, summaries] = await Promise.all([
    selectMetadata(options.database),
    selectAllSummaries(options.database),
  ]);
  const index = new CatalogIndex(options.locale);
  index.updateSummaries([], summaries);
  return new Inventory(options, index, metadata, storedVersion === 0);
}
