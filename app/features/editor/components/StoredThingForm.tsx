import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ErrorState } from '@app/components/ErrorState';
import { LoadingState } from '@app/components/LoadingState';
import { ModalScreen } from '@app/components/screen/ModalScreen';

import { useStoredDraft } from '../hooks/useStoredDraft';
import { ThingForm } from './ThingForm';

interface StoredThingFormProps {
  thingId: string;
  isDuplicate: boolean;
  onSaved(thingId: string): void;
}

export function StoredThingForm({
  thingId,
  isDuplicate,
  onSaved,
}: StoredThingFormProps): ReactElement {
  const {
    data: draft,
    error,
    isPending,
    refetch,
  } = useStoredDraft(thingId, isDuplicate);
  const title = isDuplicate ? 'Duplicate Thing' : 'Edit Thing';

  if (draft) {
    return <ThingForm title={title} draft={draft} onSaved={onSaved} />;
  }
  return (
    <ModalScreen isForm title={title}>
      {isPending && <LoadingState />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {draft === null && (
        <EmptyState
          icon="trash-can-outline"
          iconColor="gray"
          title="This Thing was deleted"
          message="Look for it in Settings, under Recently deleted."
        />
      )}
    </ModalScreen>
  );
}
