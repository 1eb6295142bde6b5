import { v4 as createUuid } from 'uuid';

import type { RecordStamps } from '@data/records/RecordStamps';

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
    version: previous?.version ?? null,
    isPending: true,
    syncProblem: null,
  };
}
