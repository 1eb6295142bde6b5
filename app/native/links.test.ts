import { Linking } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';

import { createLinks } from './links';

jest.mock('react-native-notify-kit', () => require('@test/native/notifyKit'));

const url = 'holdall://thing/1';
const listener = jest.fn();

function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
): void {
  void jest
    .mocked(notifee[source])
    .mock.lastCall?.[0]({ type, detail: { notification: { data: { url } } } });
}

test('returns the URL that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);

  expect(await createLinks().getInitialUrl()).toBe(url);
});

test('reports a URL that arrives while the app runs', () => {
  createLinks().subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });

  expect(listener.mock.calls).toEqual([[url]]);
});

test('a URL that arrives before the app subscribes is the initial URL', async () => {
  jest.mocked(Linking.addEventListener).mockClear();
  const links = createLinks();

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });

  expect(await links.getInitialUrl()).toBe(url);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a notification tap from %s',
  source => {
    createLinks().subscribe(listener);

    emitEvent(source);

    expect(listener.mock.calls).toEqual([[url]]);
  },
);

test('ignores the delivery of a notification', () => {
  createLinks().subscribe(listener);

  emitEvent('onForegroundEvent', EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

test('a tap that launched the app is the initial URL, and is not reported again', async () => {
  const links = createLinks();
  emitEvent('onBackgroundEvent');

  expect(await links.getInitialUrl()).toBe(url);
  links.subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('a tap while nothing is subscribed goes to the next subscriber', () => {
  const links = createLinks();
  const unsubscribe = links.subscribe(jest.fn());
  unsubscribe();
  emitEvent('onBackgroundEvent');

  links.subscribe(listener);

  expect(listener.mock.calls).toEqual([[url]]);
});
