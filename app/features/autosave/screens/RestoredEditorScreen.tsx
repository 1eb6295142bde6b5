import { type ReactElement, useState } from 'react';

import { ThingForm } from '@app/features/editor/components/ThingForm';
import { EntryForm } from '@app/features/maintenance/components/EntryForm';
import type { ScreenProps } from '@app/navigation/routes';
import { useCloseAndOpen } from '@app/navigation/useCloseAndOpen';
import { useInventory } from '@data/hooks/useInventory';

export function RestoredEditorScreen({
  route,
}: ScreenProps<'RestoredEditor'>): ReactElement {
  const inventory = useInventory();
  const closeAndOpen = useCloseAndOpen();
  const [autosave] = useState(() =>
    inventory.metadata.autosaves.find(
      ({ id }) => id === route.params.autosaveId,
    ),
  );

  if (!autosave) {
    throw new Error(`No autosave has autosaveId "${route.params.autosaveId}"`);
  }
  return autosave.editor === 'thing' ? (
    <ThingForm
      title={autosave.draft.stored ? 'Edit Thing' : 'New Thing'}
      draft={autosave.draft}
      autosave={autosave}
      onSaved={thingId => closeAndOpen('ThingDetail', { thingId })}
    />
  ) : (
    <EntryForm
      title={autosave.draft.entryId ? 'Edit entry' : 'New entry'}
      draft={autosave.draft}
      autosave={autosave}
    />
  );
}
