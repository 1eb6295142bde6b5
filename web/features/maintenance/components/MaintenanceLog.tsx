import type { ReactElement } from 'react';
import { mdiPlus } from '@mdi/js';

import {
  useDueEntriesOfThing,
  useEntries,
} from '@data/hooks/useMaintenanceQueries';
import { usePagedItems } from '@data/hooks/usePagedItems';
import type { Attachment } from '@data/records/attachment';
import { Button } from '@web/components/Button';
import { DetailSection } from '@web/features/detail/components/DetailSection';
import textStyles from '@web/theme/text.module.css';

import { useOpenEntryEditor } from '../hooks/useOpenEntryEditor';
import { LogEntry } from './LogEntry';

interface MaintenanceLogProps {
  thingId: string;
  /** The attachments of the Thing and of all its entries. */
  attachments: Attachment[];
}

export function MaintenanceLog({
  thingId,
  attachments,
}: MaintenanceLogProps): ReactElement {
  const openEditor = useOpenEntryEditor();
  const { data: entries } = useEntries(thingId);
  const { data: dueEntries = [] } = useDueEntriesOfThing(thingId);
  const { visibleItems, moreLabel, showMore } = usePagedItems(entries ?? []);

  return (
    <DetailSection
      title="Maintenance"
      action={
        <Button
          variant="link"
          icon={mdiPlus}
          onPress={() => openEditor({ thingId })}
        >
          Add entry
        </Button>
      }
    >
      {entries?.length === 0 && (
        <p className={textStyles.secondary}>
          Log repairs, services and what’s due next.
        </p>
      )}
      <ol>
        {visibleItems.map(entry => (
          <LogEntry
            key={entry.id}
            entry={entry}
            openDueDate={
              dueEntries.find(({ id }) => id === entry.id)?.nextDue ?? null
            }
            attachments={attachments.filter(
              ({ maintenanceId }) => maintenanceId === entry.id,
            )}
          />
        ))}
      </ol>
      {moreLabel && (
        <Button variant="link" onPress={showMore}>
          {moreLabel}
        </Button>
      )}
    </DetailSection>
  );
}
