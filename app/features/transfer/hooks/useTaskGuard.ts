import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useServices } from '@app/services/useServices';
import type { TaskProgress } from '@data/hooks/useTask';

/** Keeps Close, a swipe and Android's back button from ending a running task unasked. */
export function useTaskGuard(
  progress: TaskProgress | null,
  isCancellable: boolean,
): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  usePreventRemove(progress !== null, async ({ data }) => {
    const title = `${progress?.label}…`;
    if (!isCancellable) {
      await dialogs.showAlert({
        title,
        message: 'You can close this as soon as it finishes.',
      });
      return;
    }
    const choice = await dialogs.showAlert({
      title,
      actions: [{ id: 'stop', label: 'Stop and close', isDestructive: true }],
      dismissLabel: 'Keep going',
    });
    if (choice === 'stop') {
      // Unmounting aborts the task.
      navigation.dispatch(data.action);
    }
  });
}
