import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@app/theme/useTheme';

/** Returns the distance from the window's bottom edge to the keyboard's top, or 0. */
export function useKeyboardInset(): number {
  const { isAndroid } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(
        isAndroid ? 'keyboardDidShow' : 'keyboardWillShow',
        event => setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(
        isAndroid ? 'keyboardDidHide' : 'keyboardWillHide',
        () => setKeyboardHeight(0),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [isAndroid]);

  // Android reports the height without the navigation bar, which an edge-to-edge window includes.
  return isAndroid && keyboardHeight > 0
    ? keyboardHeight + bottom
    : keyboardHeight;
}
