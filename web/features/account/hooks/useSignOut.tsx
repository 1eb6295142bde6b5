import { flushSync } from 'react-dom';

import { useSyncClient } from '@data/sync/useSync';
import { formatCount } from '@data/values/formatCount';
import { ConfirmDialog } from '@web/components/dialog/ConfirmDialog';
import {
  useCloseAllDialogs,
  useOpenDialog,
} from '@web/components/dialog/useDialog';
import { showErrorToast, toastQueue } from '@web/components/toast/showToast';

import { useUnsavedCount } from './useUnsavedCount';

/** Returns the function that replaces the page, and so frees what its memory still holds of the inventory. */
export function useRestart(): () => void {
  const closeAllDialogs = useCloseAllDialogs();
  return () => {
    toastQueue.clear();
    // An open editor would make the browser ask before it unloads the page.
    flushSync(closeAllDialogs);
    window.location.replace('/');
  };
}

/** Returns the function that signs out. It asks first when changes would be lost. */
export function useSignOut(): () => void {
  const client = useSyncClient();
  const openDialog = useOpenDialog();
  const restart = useRestart();
  const unsavedCount = useUnsavedCount();
  const signOut = (): Promise<void> => client.signOut('wipe').then(restart);

  return () => {
    if (unsavedCount === 0) {
      signOut().catch(showErrorToast);
    } else {
      openDialog(
        <ConfirmDialog
          title="Sign out without saving?"
          message={`Signing out discards ${formatCount(unsavedCount, 'change')} that only this tab has.`}
          confirmLabel="Discard and sign out"
          onConfirm={signOut}
        />,
      );
    }
  };
}
