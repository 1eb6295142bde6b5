import type { ReactElement } from 'react';
import { mdiClose } from '@mdi/js';
import {
  type QueuedToast,
  Text,
  UNSTABLE_Toast as AriaToast,
  UNSTABLE_ToastContent as ToastContent,
  UNSTABLE_ToastRegion as AriaToastRegion,
} from 'react-aria-components';

import { Button } from '../Button';
import { showErrorToast, type Toast, toastQueue } from './showToast';
import styles from './ToastRegion.module.css';

async function runToastAction({
  key,
  content,
}: QueuedToast<Toast>): Promise<void> {
  toastQueue.close(key);
  await content.action?.onPress();
}

export function ToastRegion(): ReactElement {
  return (
    <AriaToastRegion queue={toastQueue} className={styles.region}>
      {({ toast }) => (
        <AriaToast toast={toast} className={styles.toast}>
          <ToastContent className={styles.message}>
            <Text slot="title">{toast.content.message}</Text>
          </ToastContent>
          {toast.content.action && (
            <Button
              variant="plain"
              onPress={() => runToastAction(toast).catch(showErrorToast)}
            >
              {toast.content.action.label}
            </Button>
          )}
          <Button slot="close" variant="plain" icon={mdiClose} />
        </AriaToast>
      )}
    </AriaToastRegion>
  );
}
