import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { useConflicts, useRefusedRecords } from '@data/sync/useSyncQueries';

import { ConflictNotice } from './ConflictNotice';

/** The conflicts and refused records of one Thing, for its Detail screen. */
export function ThingNotices({ thingId }: { thingId: string }): ReactElement {
  const conflicts = useConflicts().data ?? [];
  const refusedRecords = useRefusedRecords().data ?? [];
  return (
    <>
      {conflicts
        .filter(conflict => conflict.thingId === thingId)
        .map(conflict => (
          <ConflictNotice key={conflict.id} conflict={conflict} />
        ))}
      {refusedRecords
        .filter(record => record.thingId === thingId)
        .map(record => (
          <Banner
            key={record.id}
            tone="danger"
            icon="cloud-alert-outline"
            title={`“${record.title}” couldn’t sync`}
            message="It is safe on this device. Edit it, or try Sync now in Settings."
          />
        ))}
    </>
  );
}
