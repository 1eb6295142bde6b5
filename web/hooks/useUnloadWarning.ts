import { useWindowEvent } from './useWindowEvent';

/** Makes the browser ask before it closes or reloads the tab. */
export function useUnloadWarning(isEnabled: boolean): void {
  useWindowEvent('beforeunload', event => {
    if (isEnabled) {
      event.preventDefault();
    }
  });
}
