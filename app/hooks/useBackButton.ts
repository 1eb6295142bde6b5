import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';

import { useTheme } from '@app/theme/useTheme';

import { useLatestCallback } from './useLatestCallback';

/** Has Android's back button call `onPress` in place of going back, while the screen is focused. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { isAndroid } = useTheme();
  const handlePress = useLatestCallback(() => {
    onPress();
    return true;
  });
  useFocusEffect(
    useCallback(() => {
      if (!isAndroid || !isEnabled) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        handlePress,
      );
      return () => subscription.remove();
    }, [isAndroid, isEnabled, handlePress]),
  );
}
