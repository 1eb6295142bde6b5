import type { ApiSchemas } from '@data/api/types';
import { RECORD_TABLES } from '@data/sync/pendingRecords';

import { findMarkers } from './EditLedger';

type PushRequest = ApiSchemas['PushRequest'];

interface ListedRecord {
  id: string;
  writeId: string;
  deletedAt: string | null;
  thingId?: string;
  baseWriteId?: string | null;
}

function shortenId(id: string | null | undefined) {
  return id?.slice(0, 4) ?? '-';
}

function describeRecords(
  lists: Partial<Record<string, unknown>>,
  describeResult = (_id: string) => '',
) {
  return RECORD_TABLES.flatMap(name =>
    ((lists[name] ?? []) as ListedRecord[]).map(record =>
      [
        `    ${name} ${shortenId(record.thingId)}/${shortenId(record.id)}`,
        `write ${shortenId(record.writeId)} on ${shortenId(record.baseWriteId)}`,
        record.deletedAt ? 'deleted' : 'live',
        ...findMarkers(record),
        describeResult(record.id),
      ].join(' '),
    ),
  );
}

/** Returns the lines that a failed simulation prints for a push. */
export function describePush(
  request: PushRequest,
  { results }: ApiSchemas['PushResponse'],
) {
  return describeRecords(request, id => {
    const result = results.find(candidate => candidate.id === id);
    const stored = result?.record ?? result?.tombstone;
    return `-> ${result?.status} ${shortenId(stored?.writeId)}`;
  });
}

export function describePull(page: ApiSchemas['PullResponse']) {
  return [
    ...describeRecords(page),
    ...page.conflicts.map(
      ({ record }) => `    conflict with write ${shortenId(record.writeId)}`,
    ),
  ];
}
