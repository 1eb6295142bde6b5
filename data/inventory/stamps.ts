import { v4 as createUuid } from 'uuid';

import type { RecordStamps } from '@data/records/RecordStamps';

import { extendPriorWrites } from './priorWrites';

/** Stamps a local save. `updatedAt` always advances, even if the clock went back. */
export function createStamps(
  id: string,
  previous: RecordStamps | undefined,
  now: string,
  deletedAt: string | null,
): RecordStamps {
  return {
    id,
    createdAt: previous?.createdAt ?? now,
    updatedAt:
      previous && previous.updatedAt >= now
        ? new Date(Date.parse(previous.updatedAt) + 1).toISOString()
        : now,
    deletedAt,
    writeId: createUuid(),
    baseWriteId: previous?.baseWriteId ?? null,
    baseUpdatedAt: previous?.baseUpdatedAt ?? null,
    priorWrites: previous ? extendPriorWrites(previous) : null,
    version: previous?.version ?? null,
    isPending: true,
    syncProblem: null,
  };
}

/** Stamps a save of `record` that replaces its `tombstone` on the server. */
export function createRevivalStamps(
  record: RecordStamps,
  tombstone: RecordStamps,
  now: string,
  deletedAt: string | null,
): RecordStamps {
  return {
    ...createStamps(record.id, tombstone, now, deletedAt),
    // The content comes from `record`, not from the saves that the purge replaced.
    priorWrites: extendPriorWrites(record),
  };
}
