import notifee, {
  AlarmType,
  AuthorizationStatus,
} from 'react-native-notify-kit';

import { setPlatform } from '@test/native/platform';

import { notifications } from './notifications';

jest.mock('react-native-notify-kit', () => require('@test/native/notifyKit'));

const schedule = jest.mocked(notifee.createTriggerNotification);

const REMINDER = {
  id: 'due-2999-06-01',
  title: 'Oil <chain> & gears',
  body: 'Bike\nGarage',
  date: new Date('2999-06-01T09:00:00Z'),
  url: 'holdall://thing/1',
};

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])(
  'maps authorization status %i to %s',
  async (authorizationStatus, expected) => {
    (notifee.getNotificationSettings as jest.Mock).mockResolvedValue({
      authorizationStatus,
    });
    (notifee.requestPermission as jest.Mock).mockResolvedValue({
      authorizationStatus,
    });

    expect(await notifications.getPermission()).toBe(expected);
    expect(await notifications.requestPermission()).toBe(expected);
  },
);

test('schedules an inexact alarm that carries the URL', async () => {
  await notifications.replaceNotifications([REMINDER]);

  expect(schedule.mock.lastCall).toMatchObject([
    { id: REMINDER.id, data: { url: REMINDER.url } },
    {
      timestamp: REMINDER.date.getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  ]);
});

test('an empty list cancels what is scheduled', async () => {
  await notifications.replaceNotifications([]);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith();
});

test('skips a date in the past and schedules the rest', async () => {
  await notifications.replaceNotifications([
    { ...REMINDER, id: 'past', date: new Date(0) },
    REMINDER,
  ]);

  expect(schedule.mock.calls.map(([{ id }]) => id)).toEqual([REMINDER.id]);
});

test.each([
  ['android', 'Oil &lt;chain&gt; &amp; gears', 'Bike<br>Garage'],
  ['ios', REMINDER.title, REMINDER.body],
] as const)(
  "the user's text stays text on %s",
  async (platform, title, body) => {
    setPlatform(platform);

    await notifications.replaceNotifications([REMINDER]);

    expect(schedule.mock.lastCall?.[0]).toMatchObject({ title, body });
  },
);
