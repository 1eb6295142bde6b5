import { useSyncClient } from '@data/sync/useSync';
import { formatCount } from '@data/values/formatCount';
import { ConfirmDialog } from '@web/components/dialog/ConfirmDialog';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { showErrorToast } from '@web/components/toast/showToast';

import { useReloadApp } from './useReloadApp';
import { useUnsavedCount } from './useUnsavedCount';

/** Returns the function that signs out. It asks first when changes would be lost. */
export function useSignOut(): () => void {
  const client = useSyncClient();
  const openDialog = useOpenDialog();
  const reloadApp = useReloadApp();
  const unsavedCount = useUnsavedCount();
  const signOut = (): Promise<void> => client.signOut('wipe').then(reloadApp);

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
