import { UNSTABLE_ToastQueue as ToastQueue } from 'react-aria-components';

import { getErrorMessage, UserError } from '@data/errors';

const MESSAGE_TIMEOUT_MS = 5_000;
const ACTION_TIMEOUT_MS = 15_000;

export interface Toast {
  message: string;
  action?: { label: string; onPress(): Promise<unknown> | void };
}

export const toastQueue = new ToastQueue<Toast>({ maxVisibleToasts: 2 });

export function showToast(toast: Toast): void {
  toastQueue.add(toast, {
    timeout: toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
  });
}

/** Reports the failure of an action that has no dialog to show it in. */
export function showErrorToast(error: unknown): void {
  if (!(error instanceof UserError)) {
    reportError(error);
  }
  showToast({ message: getErrorMessage(error) });
}
