export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  date: Date;
  /** The app link that a tap opens. */
  url: string;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Cancels every scheduled notification, then schedules these. */
  replaceNotifications(notifications: ScheduledNotification[]): Promise<void>;
}
