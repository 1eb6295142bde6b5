import { flushSync } from 'react-dom';

import { useCloseAllDialogs } from '@web/components/dialog/useDialog';
import { toastQueue } from '@web/components/toast/showToast';

/** Returns the function that replaces the page, and so frees what its memory still holds of the inventory. */
export function useReloadApp(): () => void {
  const closeAllDialogs = useCloseAllDialogs();
  return () => {
    toastQueue.clear();
    // An open editor would make the browser ask before it unloads the page.
    flushSync(closeAllDialogs);
    window.location.replace('/');
  };
}
