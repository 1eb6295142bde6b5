import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import type { Dialogs } from '@app/services/Dialogs';
import { useServices } from '@app/services/useServices';

export async function confirmDiscard(
  dialogs: Dialogs,
  dismissLabel: string,
): Promise<boolean> {
  const choice = await dialogs.showActionSheet({
    title: 'Discard your changes?',
    actions: [{ id: 'discard', label: 'Discard changes', isDestructive: true }],
    dismissLabel,
  });
  return choice === 'discard';
}

export interface DiscardConfirmation {
  /** Call it after a save, before leaving the screen. */
  allowRemoval(): void;
}

/**
 * Asks before Cancel, a swipe or Android's back button drops unsaved changes.
 * `onRemove` runs when a screen that has changes is about to close.
 */
export function useDiscardConfirmation(
  hasChanges: boolean,
  onRemove?: () => void,
): DiscardConfirmation {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (
      isRemovalAllowed.current ||
      (await confirmDiscard(dialogs, 'Keep editing'))
    ) {
      onRemove?.();
      navigation.dispatch(data.action);
    }
  });

  return {
    allowRemoval() {
      isRemovalAllowed.current = true;
    },
  };
}
