import { useEffect } from 'react';

/** Focuses the one Thing of the list that is in the tab order. */
export function focusThingList(options?: FocusOptions): void {
  document
    .querySelector<HTMLElement>('[data-index] a[tabindex="0"]')
    ?.focus(options);
}

/** When `isOpen` ends and the focused element has left the page, moves the focus to the list. */
export function useListFocusFallback(isOpen: boolean): void {
  useEffect(() => {
    return () => {
      // React Aria first returns the focus to a dialog's opener, in the same frame.
      requestAnimationFrame(() => {
        if (isOpen && document.activeElement === document.body) {
          focusThingList({ preventScroll: true });
        }
      });
    };
  }, [isOpen]);
}
