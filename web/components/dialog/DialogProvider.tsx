import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import uniqueId from 'lodash/uniqueId';

import {
  CloseDialogContext,
  OpenDialogContext,
  OpenDialogsContext,
} from './useDialog';

interface OpenDialog {
  key: string;
  element: ReactElement;
  closeDialog(): void;
}

export function DialogProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [dialogs, setDialogs] = useState<OpenDialog[]>([]);
  const openDialog = useCallback((element: ReactElement) => {
    const key = uniqueId();
    const closeDialog = (): void =>
      setDialogs(current => current.filter(dialog => dialog.key !== key));
    setDialogs(current => [...current, { key, element, closeDialog }]);
  }, []);

  return (
    <OpenDialogContext value={openDialog}>
      <OpenDialogsContext value={dialogs}>
        {children}
        {dialogs.map(({ key, element, closeDialog }) => (
          <CloseDialogContext key={key} value={closeDialog}>
            {element}
          </CloseDialogContext>
        ))}
      </OpenDialogsContext>
    </OpenDialogContext>
  );
}
