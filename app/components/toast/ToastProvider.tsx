import type { ReactElement, ReactNode } from 'react';
import { useCallback, useState } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '@app/theme/useTheme';

import { Toast } from './Toast';
import type { ToastOptions } from './useToast';
import { ToastContext, ToastHeightContext } from './useToast';

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { isAndroid } = useTheme();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [toastHeight, setToastHeight] = useState(0);
  const dismissToast = useCallback(() => setToast(null), []);

  const toastElement = toast && (
    <Toast
      toast={toast}
      onHeightChange={setToastHeight}
      onDismiss={dismissToast}
    />
  );

  return (
    <ToastContext value={setToast}>
      <ToastHeightContext value={toast ? toastHeight : 0}>
        {children}
      </ToastHeightContext>
      {toastElement && !isAndroid ? (
        // iOS presents modals above the root view, where they would hide the toast.
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
          {toastElement}
        </FullWindowOverlay>
      ) : (
        toastElement
      )}
    </ToastContext>
  );
}
