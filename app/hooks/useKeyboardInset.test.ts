import { DeviceEventEmitter } from 'react-native';
import { act, renderHook } from '@testing-library/react-native';

import {
  createThemeWrapper,
  WINDOW_INSETS,
} from '@test/support/createThemeWrapper';

import { useKeyboardInset } from './useKeyboardInset';

const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvent(name: string): void {
  act(() =>
    DeviceEventEmitter.emit(name, {
      endCoordinates: { height: KEYBOARD_HEIGHT },
    }),
  );
}

function renderInset(platform: 'ios' | 'android') {
  return renderHook(useKeyboardInset, { wrapper: createThemeWrapper(platform) })
    .result;
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('includes the navigation bar on Android', () => {
  const inset = renderInset('android');

  emitKeyboardEvent('keyboardDidShow');

  expect(inset.current).toBe(KEYBOARD_HEIGHT + WINDOW_INSETS.bottom);
});

test('starts at the height of a keyboard that is already open', () => {
  renderInset('ios');
  emitKeyboardEvent('keyboardDidShow');

  expect(renderInset('ios').current).toBe(KEYBOARD_HEIGHT);
});

test('returns to 0 after mounting while the keyboard closes', () => {
  emitKeyboardEvent('keyboardDidShow');
  emitKeyboardEvent('keyboardWillHide');
  const inset = renderInset('ios');

  emitKeyboardEvent('keyboardDidHide');

  expect(inset.current).toBe(0);
});
