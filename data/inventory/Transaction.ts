import { ValidationError } from '@data/errors';
import { getStoredNames } from '@data/records/attachment';
import { getChangedFields } from '@data/records/changedFields';
import {
  type FieldsByCollection,
  type RecordByCollection,
  SCHEMAS,
} from '@data/records/collections';
import type {
  Collection,
  RecordStamps,
  Tombstone,
} from '@data/records/RecordStamps';

import { mergePriorWrites, type Write } from './priorWrites';
import { createStamps } from './stamps';
import { WriteSet } from './WriteSet';

/** A record's fields and id, plus an attachment's storage columns. */
export type NewRecord<Name extends Collection> = Omit<
  RecordByCollection[Name],
  keyof RecordStamps
> &
  Pick<RecordStamps, 'id'> &
  Partial<Pick<RecordStamps, 'createdAt' | 'deletedAt'>>;

export type RecordUpdate<Name extends Collection> = Partial<
  FieldsByCollection[Name] & Pick<RecordStamps, 'deletedAt'>
>;

export interface RecordChange<Name extends Collection = Collection> {
  collection: Name;
  /** Undefined for a created record. */
  before: RecordByCollection[Name] | undefined;
  after: RecordByCollection[Name];
}

function parseFields<Name extends Collection>(
  collection: Name,
  fields: unknown,
): FieldsByCollection[Name] {
  const result = SCHEMAS[collection].safeParse(fields);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new ValidationError(issue?.path.join('.') ?? '', issue?.message ?? '');
}

/**
 * The one save path for the user's edits: it normalizes, validates, skips an
 * unchanged record and stamps. Inventory.runTransaction then checks the hierarchy and the
 * Thing limit over `changes` and commits. Reads do not see buffered writes.
 */
export class Transaction extends WriteSet {
  readonly changes: RecordChange[] = [];

  constructor(readonly now: string) {
    super();
  }

  /** Pass the `tombstone` of a purged record to bring that record back. */
  createRecord<Name extends Collection>(
    collection: Name,
    values: NewRecord<Name>,
    tombstone?: Tombstone,
  ): RecordByCollection[Name] {
    const { id, createdAt, deletedAt = null } = values;
    const record = Object.assign(
      {},
      values,
      parseFields(collection, values),
      createStamps(id, tombstone, this.now, deletedAt),
      createdAt ? { createdAt } : {},
    ) as unknown as RecordByCollection[Name];
    if (tombstone) {
      this.removeRecord('tombstones', tombstone);
    }
    return this.saveChange({ collection, before: undefined, after: record });
  }

  updateRecord<Name extends Collection>(
    collection: Name,
    before: RecordByCollection[Name],
    update: RecordUpdate<Name>,
  ): RecordByCollection[Name] {
    const merged = { ...before, ...update };
    const fields = getChangedFields<Name>(
      collection,
      before as FieldsByCollection[Name],
      parseFields(collection, merged),
    );
    if (
      Object.keys(fields).length === 0 &&
      merged.deletedAt === before.deletedAt
    ) {
      return before;
    }
    const stamps = createStamps(before.id, before, this.now, merged.deletedAt);
    const after = { ...before, ...fields, ...stamps };
    return this.saveChange({ collection, before, after });
  }

  /**
   * Replaces a record with its tombstone and deletes its stored files. The server
   * refuses to purge a Thing that has a live record besides `dependents`.
   */
  purgeRecord<Name extends Collection>(
    collection: Name,
    record: RecordByCollection[Name],
    dependents: Write[] = [],
  ): void {
    this.removeRecord<Collection>(collection, record);
    this.putRecord('tombstones', {
      ...createStamps(
        record.id,
        record,
        this.now,
        record.deletedAt ?? this.now,
      ),
      priorWrites: mergePriorWrites([record, ...dependents]),
      collection,
      purgedAt: this.now,
    });
    const purged: RecordByCollection[Collection] = record;
    if ('mime' in purged) {
      this.obsoleteFileNames.push(...getStoredNames(purged));
    }
  }

  private saveChange<Name extends Collection>(
    change: RecordChange<Name>,
  ): RecordByCollection[Name] {
    this.putRecord<Collection>(change.collection, change.after);
    this.changes.push(change);
    return change.after;
  }
}
