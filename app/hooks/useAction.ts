import { useRef, useState } from 'react';

import { useServices } from '@app/services/useServices';
import { getErrorMessage, UserError } from '@data/errors';

export interface Action<Args extends unknown[]> {
  /** Never rejects. Does nothing while an earlier call is pending. */
  runAction(...args: Args): Promise<void>;
  isRunning: boolean;
}

/** Guards `action` against double taps, and shows its failure in an alert titled `errorTitle`. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  errorTitle = 'That didn’t work',
): Action<Args> {
  const { dialogs } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      if (!(error instanceof UserError)) {
        console.warn(`Action failed with errorTitle "${errorTitle}"`, error);
      }
      void dialogs.showAlert({
        title: errorTitle,
        message: getErrorMessage(error),
      });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
