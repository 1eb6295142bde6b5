import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@app/services/Notifications';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  requestCount = 0;
  scheduled: ScheduledNotification[] = [];

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.requestCount += 1;
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async replaceNotifications(
    notifications: ScheduledNotification[],
  ): Promise<void> {
    this.scheduled = notifications;
  }
}
