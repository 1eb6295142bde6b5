import type { ReactElement } from 'react';

import type { ScreenProps } from '@app/navigation/routes';
import { useCloseAndOpen } from '@app/navigation/useCloseAndOpen';
import { usePreferences } from '@app/redux/hooks';
import { createThingFields } from '@data/records/thing';

import { StoredThingForm } from '../components/StoredThingForm';
import { ThingForm } from '../components/ThingForm';

export function ThingEditorScreen({
  route,
  navigation,
}: ScreenProps<'ThingEditor'>): ReactElement {
  const {
    thingId,
    duplicateOfId,
    kind = 'item',
    parentId = null,
  } = route.params ?? {};
  const { currency } = usePreferences();
  const closeAndOpen = useCloseAndOpen();

  function openNewThing(newThingId: string): void {
    closeAndOpen('ThingDetail', { thingId: newThingId });
  }

  if (thingId) {
    return (
      <StoredThingForm
        thingId={thingId}
        isDuplicate={false}
        onSaved={() => navigation.goBack()}
      />
    );
  }
  if (duplicateOfId) {
    return (
      <StoredThingForm
        thingId={duplicateOfId}
        isDuplicate
        onSaved={openNewThing}
      />
    );
  }
  return (
    <ThingForm
      title={kind === 'item' ? 'New Thing' : `New ${kind}`}
      draft={{ fields: createThingFields({ currency, kind, parentId }) }}
      onSaved={openNewThing}
    />
  );
}
