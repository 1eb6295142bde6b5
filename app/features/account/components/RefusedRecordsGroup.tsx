import type { ReactElement } from 'react';

import { ListGroup } from '@app/components/list/ListGroup';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useRefusedRecords } from '@data/sync/useSyncQueries';

const MAX_ROW_COUNT = 20;

export function RefusedRecordsGroup(): ReactElement {
  const navigation = useAppNavigation();
  const records = useRefusedRecords().data ?? [];
  return (
    <ListGroup
      header="Couldn’t sync"
      footer="These are safe on this device. Tap Sync now to try again."
    >
      {records.slice(0, MAX_ROW_COUNT).map(({ id, title, thingId }) => (
        <ListGroup.LinkRow
          key={id}
          title={title}
          numberOfLines={1}
          onPress={() => navigation.push('ThingDetail', { thingId })}
        />
      ))}
    </ListGroup>
  );
}
