import uniq from 'lodash/uniq';

import type { RecordStamps } from '@data/records/RecordStamps';

/** The server has the same two values, in sync/records.py. */
const MAX_PRIOR_WRITE_COUNT = 50;
const WRITE_PREFIX_LENGTH = 8;

export type Write = Pick<RecordStamps, 'writeId'> &
  Partial<Pick<RecordStamps, 'baseWriteId' | 'priorWrites'>>;

function getPrefix({ writeId }: Write): string {
  return writeId.slice(0, WRITE_PREFIX_LENGTH);
}

function listHistory(write: Write): string[] {
  return [getPrefix(write), ...(write.priorWrites?.split(' ') ?? [])];
}

/** Returns the `priorWrites` of a save that replaces `previous`. */
export function extendPriorWrites(previous: Write): string {
  return listHistory(previous).slice(0, MAX_PRIOR_WRITE_COUNT).join(' ');
}

/**
 * Returns the `priorWrites` of a tombstone that replaces all of `writes`. It has each
 * `baseWriteId`, which a full list or a save of version 1.0 may lack.
 */
export function mergePriorWrites(writes: Write[]): string {
  const bases = writes.flatMap(({ baseWriteId }) =>
    baseWriteId ? { writeId: baseWriteId } : [],
  );
  return uniq([...writes, ...bases].flatMap(listHistory)).join(' ');
}

/** Whether `deletion` is a purge that lists what it replaced, and the list lacks `write`. */
export function isUnknownToPurge(write: Write, deletion: Write): boolean {
  return (
    'purgedAt' in deletion &&
    Boolean(deletion.priorWrites) &&
    !listHistory(deletion).includes(getPrefix(write))
  );
}
