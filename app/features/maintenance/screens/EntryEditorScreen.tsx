import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ErrorState } from '@app/components/ErrorState';
import { LoadingState } from '@app/components/LoadingState';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import type { ScreenProps } from '@app/navigation/routes';
import { usePreferences } from '@app/redux/hooks';
import { useInventoryQuery } from '@data/hooks/useInventoryQuery';
import { readEntryDraft } from '@data/maintenance/entryDraft';
import { getToday } from '@data/values/calendarDate';

import { EntryForm } from '../components/EntryForm';

export function EntryEditorScreen({
  route,
}: ScreenProps<'EntryEditor'>): ReactElement {
  const { currency } = usePreferences();
  // Read once: a change that syncs later must not replace what the user has typed.
  const {
    data: draft,
    error,
    isPending,
    refetch,
  } = useInventoryQuery({
    key: ['entryDraft', route.key],
    tableNames: [],
    readData: database =>
      readEntryDraft(database, route.params, { date: getToday(), currency }),
  });
  const title = route.params.entryId ? 'Edit entry' : 'New entry';

  if (draft) {
    return <EntryForm title={title} draft={draft} />;
  }
  return (
    <ModalScreen isForm title={title}>
      {isPending && <LoadingState />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {draft === null && (
        <EmptyState
          icon="trash-can-outline"
          iconColor="gray"
          title="This entry was deleted"
          message="It was deleted on another device."
        />
      )}
    </ModalScreen>
  );
}
