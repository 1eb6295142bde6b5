import type { SqlStatement } from '@data/database/Database';
import {
  buildDeleteStatements,
  buildReplaceStatements,
} from '@data/database/statements';
import type { RecordByTable, TableName } from '@data/database/tables';
import { getThingId } from '@data/records/collections';

import { buildMetadataStatements, type Metadata } from './metadata';

/** Buffers writes as given, without validation or stamps, for one atomic batch. */
export class WriteSet {
  /** The tables written, for listeners. */
  readonly tableNames = new Set<string>();
  /** The Things whose summaries the writes can change. */
  readonly thingIds = new Set<string>();
  readonly metadata: Partial<Metadata> = {};
  /** Stored files to delete once the batch has committed. */
  readonly obsoleteFileNames: string[] = [];

  private readonly statements: SqlStatement[] = [];
  /** A null record is a deletion. */
  private readonly recordsByTable = new Map<
    TableName,
    Map<string, RecordByTable[TableName] | null>
  >();

  putRecord<Name extends TableName>(
    tableName: Name,
    record: RecordByTable[Name],
  ): void {
    this.stageRecord(tableName, record).set(record.id, record);
  }

  removeRecord<Name extends TableName>(
    tableName: Name,
    record: RecordByTable[Name],
  ): void {
    this.stageRecord(tableName, record).set(record.id, null);
  }

  /** Queues SQL that runs before the buffered records are written. */
  queueStatements(
    tableName: string,
    statements: SqlStatement[],
    thingIds: string[] = [],
  ): void {
    this.tableNames.add(tableName);
    statements.forEach(statement => this.statements.push(statement));
    thingIds.forEach(id => this.thingIds.add(id));
  }

  setMetadata(changes: Partial<Metadata>): void {
    this.tableNames.add('metadata');
    Object.assign(this.metadata, changes);
  }

  /** A null Thing was removed. */
  getWrittenThings(): ReadonlyMap<string, RecordByTable['things'] | null> {
    return (this.recordsByTable.get('things') ?? new Map()) as Map<
      string,
      RecordByTable['things'] | null
    >;
  }

  buildStatements(): SqlStatement[] {
    const recordStatements = [...this.recordsByTable].flatMap(
      ([tableName, records]) => [
        ...buildDeleteStatements(
          tableName,
          [...records.keys()].filter(id => records.get(id) === null),
        ),
        ...buildReplaceStatements(
          tableName,
          [...records.values()].filter(record => record !== null),
        ),
      ],
    );
    return [
      ...this.statements,
      ...recordStatements,
      ...buildMetadataStatements(this.metadata),
    ];
  }

  private stageRecord(
    tableName: TableName,
    record: RecordByTable[TableName],
  ): Map<string, RecordByTable[TableName] | null> {
    if (!('collection' in record)) {
      this.thingIds.add(getThingId(record));
    }
    const records = this.recordsByTable.get(tableName) ?? new Map();
    this.recordsByTable.set(tableName, records);
    this.tableNames.add(tableName);
    return records;
  }
}
