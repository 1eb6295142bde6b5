import type { ReactElement } from 'react';

import { useReturnResult } from '@app/navigation/results';
import type { ScreenProps } from '@app/navigation/routes';
import { usePreferences } from '@app/redux/hooks';
import { createThingFields } from '@data/records/thing';

import { ThingForm } from '../components/ThingForm';

export function NewParentScreen({
  route,
}: ScreenProps<'NewParent'>): ReactElement {
  const { currency } = usePreferences();
  const returnResult = useReturnResult<'NewParent'>();
  return (
    <ThingForm
      title={`New ${route.params.kind}`}
      draft={{ fields: createThingFields({ ...route.params, currency }) }}
      onSaved={thingId => returnResult({ thingId })}
    />
  );
}
