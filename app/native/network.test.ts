import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('disables the third-party reachability probe', () => {
  createNetwork();

  expect(
    jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.(),
  ).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as %p', (isConnected, expected) => {
  (NetInfo.addEventListener as jest.Mock).mockImplementation(onState =>
    onState({ isConnected }),
  );
  const listener = jest.fn();

  createNetwork().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
