import { Platform } from 'react-native';
import escapeHtml from 'escape-html';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@app/services/Notifications';

const CHANNEL = { id: 'reminders', name: 'Reminders' };

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/** The library parses titles and bodies as HTML on Android. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android'
    ? escapeHtml(text).replace(/\n/g, '<br>')
    : text;
}

async function scheduleNotification({
  id,
  title,
  body,
  date,
  url,
}: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title: toNotificationText(title),
      body: toNotificationText(body),
      data: { url },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: date.getTime(),
      // The default, an exact alarm, needs a permission that a reminder does not justify.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export const notifications: Notifications = {
  async getPermission() {
    return PERMISSIONS[
      (await notifee.getNotificationSettings()).authorizationStatus
    ];
  },

  async requestPermission() {
    return PERMISSIONS[(await notifee.requestPermission()).authorizationStatus];
  },

  async replaceNotifications(scheduledNotifications) {
    await notifee.cancelTriggerNotifications();
    await notifee.createChannel(CHANNEL);
    for (const notification of scheduledNotifications) {
      // The library throws for a date in the past.
      if (notification.date.getTime() > Date.now()) {
        await scheduleNotification(notification);
      }
    }
  },
};

/** Must be called once at startup: a tap can be what launches the app. */
export function listenForNotificationTaps(
  listener: (url: string) => void,
): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    const url = detail.notification?.data?.url;
    if (type === EventType.PRESS && typeof url === 'string') {
      listener(url);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}
