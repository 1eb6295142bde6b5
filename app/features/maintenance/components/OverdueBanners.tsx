import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useDueEntriesOfThing } from '@data/hooks/useMaintenanceQueries';
import { useToday } from '@data/hooks/useToday';
import {
  describeOverdue,
  selectOverdueEntries,
} from '@data/maintenance/describeMaintenance';

/** One banner for each overdue job. A tap opens its prefilled entry. */
export function OverdueBanners({
  thingId,
}: {
  thingId: string;
}): ReactElement[] {
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: entries = [] } = useDueEntriesOfThing(thingId);

  return selectOverdueEntries(entries, today).map(entry => (
    <Banner
      key={entry.id}
      tone="danger"
      icon="clock-alert-outline"
      title={describeOverdue(entry, today)}
      message={entry.title}
      onPress={() =>
        navigation.navigate('EntryEditor', {
          thingId,
          repeatOfEntryId: entry.id,
        })
      }
    />
  ));
}
