import { createContext, useContext } from 'react';

export interface ToastOptions {
  message: string;
  /** A failure of `onPress` is shown in an alert. */
  action?: { label: string; onPress(): void | Promise<unknown> };
}

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** The height of the visible toast, or 0. */
export const ToastHeightContext = createContext(0);

/** Returns the function that shows a toast. A new toast replaces the visible one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider');
  }
  return showToast;
}
