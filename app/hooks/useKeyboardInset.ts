import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@app/theme/useTheme';

// Only iOS sends the `Will` events, and a component can mount between the two.
const SHOW_EVENTS = ['keyboardWillShow', 'keyboardDidShow'] as const;
const HIDE_EVENTS = ['keyboardWillHide', 'keyboardDidHide'] as const;

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** Returns the distance from the window's bottom edge to the keyboard's top, or 0. */
export function useKeyboardInset(): number {
  const { isAndroid } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(getKeyboardHeight);

  useEffect(() => {
    const subscriptions = [
      ...SHOW_EVENTS.map(name =>
        Keyboard.addListener(name, event =>
          setKeyboardHeight(event.endCoordinates.height),
        ),
      ),
      ...HIDE_EVENTS.map(name =>
        Keyboard.addListener(name, () => setKeyboardHeight(0)),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android reports the height without the navigation bar, which an edge-to-edge window includes.
  return isAndroid && keyboardHeight > 0
    ? keyboardHeight + bottom
    : keyboardHeight;
}
