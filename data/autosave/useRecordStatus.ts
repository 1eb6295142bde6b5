import isEmpty from 'lodash/isEmpty';

import type { Database } from '@data/database/Database';
import { selectRecord } from '@data/database/selectRecords';
import { useInventoryQuery } from '@data/hooks/useInventoryQuery';
import { getChangedFields } from '@data/records/changedFields';

import type { Autosave } from './Autosave';

export type RecordStatus = 'unchanged' | 'changed' | 'deleted';

async function readRecordStatus(
  database: Database,
  autosave: Autosave,
): Promise<RecordStatus> {
  const [collection, id] =
    autosave.editor === 'thing'
      ? (['things', autosave.draft.stored?.id] as const)
      : (['entries', autosave.draft.entryId] as const);
  if (id === undefined) {
    return 'unchanged';
  }
  const stored = await selectRecord(database, collection, id);
  if (!stored || stored.deletedAt !== null) {
    return 'deleted';
  }
  return isEmpty(getChangedFields(collection, autosave.draft.fields, stored))
    ? 'unchanged'
    : 'changed';
}

/** Compares the record of `autosave` with what its editor started from. */
export function useRecordStatus(autosave: Autosave | undefined): RecordStatus {
  const { data = 'unchanged' } = useInventoryQuery<RecordStatus>({
    key: ['autosaveRecordStatus', autosave?.id],
    tableNames: ['things', 'entries'],
    readData: async database =>
      autosave ? readRecordStatus(database, autosave) : 'unchanged',
  });
  return data;
}
