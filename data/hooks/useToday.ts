import { useSyncExternalStore } from 'react';

import {
  getMillisecondsUntilTomorrow,
  getToday,
} from '@data/values/calendarDate';

/** Timers pause while the app is suspended, and the time zone can change. */
const MAX_CHECK_INTERVAL_MS = 10_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function scheduleCheck(): void {
  timer = setTimeout(
    () => {
      scheduleCheck();
      listeners.forEach(notify => notify());
    },
    Math.min(getMillisecondsUntilTomorrow(), MAX_CHECK_INTERVAL_MS),
  );
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    scheduleCheck();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearTimeout(timer);
    }
  };
}

/** Returns the device's calendar date, and renders again at midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, getToday);
}
