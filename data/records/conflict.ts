import type { FieldsByCollection } from './collections';
import type { Collection, RecordStamps } from './RecordStamps';

/** An edit that lost to a concurrent edit from another device. */
export interface ConflictRecord {
  id: string;
  collection: Collection;
  recordId: string;
  thingId: string;
  createdAt: string;
  record: FieldsByCollection[Collection] &
    Pick<RecordStamps, 'id' | 'updatedAt' | 'deletedAt' | 'writeId'>;
  /** A dismissed conflict stays stored until the server acknowledges the dismissal. */
  isDismissed: boolean;
  /** Whether a restore or a purge may have taken the conflict from the server. */
  isPending: boolean;
}
