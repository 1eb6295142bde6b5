import { useSyncClient } from '@data/sync/useSync';
import { showErrorToast, showToast } from '@web/components/toast/showToast';

/** Returns the function that confirms an edit once the server has it. Until then, a banner says that it is not saved. */
export function useSavedToast(): (thingId: string, name: string) => void {
  const client = useSyncClient();
  return (thingId, name) =>
    client.waitUntilSaved(thingId).then(isSaved => {
      if (isSaved) {
        showToast({ message: `Saved “${name}”` });
      }
    }, showErrorToast);
}
