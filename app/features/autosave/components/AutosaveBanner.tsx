import { type ReactElement, useState } from 'react';

import { Banner } from '@app/components/Banner';
import { useAction } from '@app/hooks/useAction';
import { confirmDiscard } from '@app/hooks/useDiscardConfirmation';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/useServices';
import type { Autosave } from '@data/autosave/Autosave';
import { discardAutosave } from '@data/autosave/autosaveRepository';
import { describeAutosave } from '@data/autosave/describeAutosave';
import {
  type RecordStatus,
  useRecordStatus,
} from '@data/autosave/useRecordStatus';
import { useInventory, useInventoryState } from '@data/hooks/useInventory';

const MESSAGES: Record<RecordStatus, string> = {
  unchanged: 'Holdall closed while you were editing.',
  changed: 'It has changed since. Saving replaces the fields that you edited.',
  deleted: 'It has been deleted since. Saving brings it back.',
};

/** Offers the editors that were open when the app ended, the topmost first. */
export function AutosaveBanner(): ReactElement | null {
  const inventory = useInventory();
  const navigation = useAppNavigation();
  const { dialogs } = useServices();
  // A later autosave belongs to an editor that is still open.
  const [initialIds] = useState(() =>
    inventory.metadata.autosaves.map(({ id }) => id),
  );
  const autosave = useInventoryState(({ metadata }) =>
    metadata.autosaves.filter(({ id }) => initialIds.includes(id)).at(-1),
  );
  const recordStatus = useRecordStatus(autosave);
  const discardChanges = useAction(async (discarded: Autosave) => {
    if (await confirmDiscard(dialogs, 'Cancel')) {
      await discardAutosave(inventory, discarded);
    }
  }, 'Couldn’t discard the changes');

  if (!autosave) {
    return null;
  }
  return (
    <Banner
      tone={recordStatus === 'unchanged' ? 'accent' : 'warning'}
      icon="pencil-outline"
      title={describeAutosave(autosave)}
      message={MESSAGES[recordStatus]}
      actions={[
        {
          label: 'Continue',
          onPress: () =>
            navigation.navigate('RestoredEditor', { autosaveId: autosave.id }),
          isDisabled: discardChanges.isRunning,
        },
        { label: 'Discard', onPress: () => discardChanges.runAction(autosave) },
      ]}
    />
  );
}
