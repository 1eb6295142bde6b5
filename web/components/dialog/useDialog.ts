import { createContext, type ReactElement, useContext } from 'react';

export const OpenDialogContext = createContext<(dialog: ReactElement) => void>(
  () => {},
);
export const CloseDialogContext = createContext<() => void>(() => {});
export const OpenDialogsContext = createContext<{ closeDialog(): void }[]>([]);

/** Returns the function that shows a component which renders a Dialog. It outlives its opener. */
export function useOpenDialog(): (dialog: ReactElement) => void {
  return useContext(OpenDialogContext);
}

/** Returns the function that closes the enclosing dialog, without a question. */
export function useCloseDialog(): () => void {
  return useContext(CloseDialogContext);
}

export function useHasOpenDialog(): boolean {
  return useContext(OpenDialogsContext).length > 0;
}

export function useCloseAllDialogs(): () => void {
  const dialogs = useContext(OpenDialogsContext);
  return () => dialogs.forEach(({ closeDialog }) => closeDialog());
}
