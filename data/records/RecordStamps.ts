export type Collection = 'things' | 'entries' | 'attachments' | 'tagLinks';

/** What every synced record carries besides its fields. Timestamps are ISO 8601 in UTC. */
export interface RecordStamps {
  id: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  /** Random for each save. Orders two saves that have the same `updatedAt`. */
  writeId: string;
  /** The `writeId` of the server's record that this one derives from. */
  baseWriteId: string | null;
  /** The `updatedAt` of that server record. */
  baseUpdatedAt: string | null;
  /**
   * The saves that this one knowingly replaced, newest first: the first eight
   * characters of each `writeId`, separated by spaces.
   */
  priorWrites: string | null;
  version: number | null;
  /** Whether the server has yet to acknowledge `writeId`. Always true for a guest. */
  isPending: boolean;
  /** Why the server did not take the pending record. A new save clears it. */
  syncProblem: string | null;
}

/** What remains of a purged record, so that other devices learn of the deletion. */
export interface Tombstone extends RecordStamps {
  collection: Collection;
  purgedAt: string;
}
