import { type ReactElement, useState } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { SectionHeader } from '@app/components/SectionHeader';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import {
  useDueEntriesOfThing,
  useEntries,
} from '@data/hooks/useMaintenanceQueries';
import { useAttachments } from '@data/hooks/useThingQueries';

import { LogRow } from './LogRow';

const INITIAL_ENTRY_COUNT = 5;
const ENTRY_COUNT_INCREMENT = 25;

/** A Thing's maintenance log, newest first. */
export function MaintenanceSection({
  thingId,
}: {
  thingId: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const {
    data: entries = [],
    isSuccess,
    isError,
    refetch,
  } = useEntries(thingId);
  const { data: dueEntries = [] } = useDueEntriesOfThing(thingId);
  const { data: attachments = [] } = useAttachments(thingId);
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  const visibleEntries = entries.slice(0, visibleCount);

  function addEntry(): void {
    navigation.navigate('EntryEditor', { thingId });
  }

  return (
    <>
      <SectionHeader
        title="Maintenance"
        action={{ label: 'Add entry', icon: 'plus', onPress: addEntry }}
      />
      <ListGroup>
        {visibleEntries.map((entry, index) => (
          <LogRow
            key={entry.id}
            entry={entry}
            attachments={attachments.filter(
              ({ maintenanceId }) => maintenanceId === entry.id,
            )}
            isDue={dueEntries.some(({ id }) => id === entry.id)}
            isFirst={index === 0}
            isLast={index === visibleEntries.length - 1}
          />
        ))}
        {entries.length > visibleCount && (
          <ListGroup.ActionRow
            title={`Show older entries (${entries.length - visibleCount})`}
            onPress={() =>
              setVisibleCount(visibleCount + ENTRY_COUNT_INCREMENT)
            }
          />
        )}
        {isSuccess && entries.length === 0 && (
          <ListGroup.LinkRow
            title="No entries yet"
            subtitle="Record a repair, a service or a check"
            leading={
              <IconTile icon="wrench-outline" color="accent" size={32} />
            }
            onPress={addEntry}
          />
        )}
        {isError && <ListGroup.RetryRow subject="the log" onRetry={refetch} />}
      </ListGroup>
    </>
  );
}
