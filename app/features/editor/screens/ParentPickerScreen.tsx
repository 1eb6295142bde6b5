import type { ReactElement } from 'react';

import { useReturnResult } from '@app/navigation/results';
import type { ScreenProps } from '@app/navigation/routes';

import { ParentChooser } from '../components/ParentChooser';

export function ParentPickerScreen({
  route,
}: ScreenProps<'ParentPicker'>): ReactElement {
  const { thingId, kind, parentId } = route.params;
  const returnResult = useReturnResult<'ParentPicker'>();
  return (
    <ParentChooser
      title="Put inside"
      movedThings={[{ id: thingId, kind, parentId }]}
      onDone={selectedId => returnResult({ parentId: selectedId })}
    />
  );
}
