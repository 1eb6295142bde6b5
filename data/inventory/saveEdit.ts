import type { Database } from '@data/database/Database';
import { selectRecord } from '@data/database/selectRecords';
import { getChangedFields } from '@data/records/changedFields';
import type {
  FieldsByCollection,
  RecordByCollection,
} from '@data/records/collections';

import type { NewRecord, RecordUpdate, Transaction } from './Transaction';

type EditableCollection = 'things' | 'entries';

/** The result of an editor. */
export interface Edit<Name extends EditableCollection> {
  /** An editor creates a new record's id when it opens, so a repeated save is harmless. */
  id: string;
  fields: FieldsByCollection[Name];
  /** The fields when the editor opened. Omitted for a new record. */
  initialFields?: FieldsByCollection[Name];
}

/**
 * Writes only the fields that the user changed onto the current record, so that
 * a change synced meanwhile survives. A record deleted meanwhile comes back.
 */
export async function saveEdit<Name extends EditableCollection>(
  database: Database,
  transaction: Transaction,
  collection: Name,
  { id, fields, initialFields }: Edit<Name>,
): Promise<RecordByCollection[Name]> {
  const stored = await selectRecord(database, collection, id);
  if (!stored) {
    return transaction.createRecord(
      collection,
      { ...fields, id } as unknown as NewRecord<Name>,
      await selectRecord(database, 'tombstones', id),
    );
  }
  const changedFields = initialFields
    ? getChangedFields(collection, initialFields, fields)
    : fields;
  return transaction.updateRecord(
    collection,
    stored as RecordByCollection[Name],
    { ...changedFields, deletedAt: null } as RecordUpdate<Name>,
  );
}
