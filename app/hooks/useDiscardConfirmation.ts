import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useServices } from '@app/services/useServices';

/**
 * Asks before Cancel, a swipe or Android's back button drops unsaved changes.
 * Call `allowRemoval` after a save, before leaving the screen.
 */
export function useDiscardConfirmation(hasChanges: boolean): {
  allowRemoval(): void;
} {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isRemovalAllowed = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    const choice = await dialogs.showActionSheet({
      title: 'Discard your changes?',
      actions: [
        { id: 'discard', label: 'Discard changes', isDestructive: true },
      ],
      dismissLabel: 'Keep editing',
    });
    return choice === 'discard';
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isRemovalAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowRemoval() {
      isRemovalAllowed.current = true;
    },
  };
}
