import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';

import { useLatestCallback } from '@app/hooks/useLatestCallback';
import { usePreferences } from '@app/redux/hooks';
import { useServices } from '@app/services/useServices';
import { useInventory } from '@data/hooks/useInventory';
import type { InventoryChange } from '@data/inventory/Inventory';
import { hasDueDate } from '@data/reminders/planReminders';
import { getToday } from '@data/values/calendarDate';

import { createReminderUpdater } from '../createReminderUpdater';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** A first sync or an import writes many times a second. */
const MIN_UPDATE_INTERVAL_MS = 500;

/** Rebuilds the reminders at launch, on foreground and after each edit, sync or wipe. */
export function ReminderScheduler(): null {
  const inventory = useInventory();
  const { notifications } = useServices();
  const { areRemindersEnabled } = usePreferences();
  const { permission, requestPermission, refreshPermission } =
    useNotificationPermission();
  const updateReminders = useMemo(
    () => createReminderUpdater(inventory, notifications),
    [inventory, notifications],
  );

  const askOnFirstDueDate = useLatestCallback(
    ({ origin, thingIds }: InventoryChange) => {
      if (
        origin === 'local' &&
        areRemindersEnabled &&
        permission === 'undetermined' &&
        hasDueDate(inventory.catalog, thingIds, getToday())
      ) {
        requestPermission().catch(error =>
          console.warn('Failed to request the notification permission', error),
        );
      }
    },
  );
  useEffect(
    () => inventory.subscribe(askOnFirstDueDate),
    [inventory, askOnFirstDueDate],
  );

  const handleForeground = useLatestCallback(refreshPermission);
  useEffect(() => {
    if (!permission) {
      return;
    }
    const requestUpdate = throttle(
      () => updateReminders(areRemindersEnabled && permission === 'granted'),
      MIN_UPDATE_INTERVAL_MS,
    );
    void requestUpdate();
    const unsubscribe = inventory.subscribe(({ tableNames }) => {
      // An editor's autosave writes only metadata, on every keystroke.
      if (!isEqual([...tableNames], ['metadata'])) {
        void requestUpdate();
      }
    });
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        handleForeground();
        void requestUpdate();
      } else {
        // Timers stop in the background.
        void requestUpdate.flush();
      }
    });
    return () => {
      requestUpdate.cancel();
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [
    inventory,
    updateReminders,
    handleForeground,
    areRemindersEnabled,
    permission,
  ]);

  return null;
}
