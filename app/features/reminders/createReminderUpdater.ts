import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';

import type { Notifications } from '@app/services/Notifications';
import type { Inventory } from '@data/inventory/Inventory';
import { listDueEntries } from '@data/maintenance/dueEntries';
import { planReminders, type Reminder } from '@data/reminders/planReminders';

/**
 * Returns a function that makes the scheduled notifications match the inventory,
 * or cancels them. It never rejects: the next call repairs a failure.
 */
export function createReminderUpdater(
  inventory: Inventory,
  notifications: Notifications,
): (isActive: boolean) => Promise<void> {
  const mutex = new Mutex();
  let latestCallNumber = 0;
  let scheduled: Reminder[] | null = null;

  async function scheduleReminders(isActive: boolean): Promise<void> {
    const reminders = isActive
      ? planReminders(
          inventory.catalog,
          await listDueEntries(inventory.database),
          inventory.getTime(),
        )
      : [];
    if (!isEqual(reminders, scheduled)) {
      scheduled = null;
      await notifications.replaceNotifications(reminders);
      scheduled = reminders;
    }
  }

  return async isActive => {
    const callNumber = ++latestCallNumber;
    try {
      // Of the calls that wait for the mutex, only the last needs to run.
      await mutex.runExclusive(async () => {
        if (callNumber === latestCallNumber) {
          await scheduleReminders(isActive);
        }
      });
    } catch (error) {
      console.warn(`Failed to update reminders (isActive=${isActive})`, error);
    }
  };
}
