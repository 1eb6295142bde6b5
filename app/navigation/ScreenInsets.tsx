import { type ReactElement, type ReactNode, useMemo } from 'react';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useTheme } from '@app/theme/useTheme';

interface ScreenInsetsProps {
  options: NativeStackNavigationOptions;
  children: ReactNode;
}

/** The navigator gives every screen the window's insets, but an iOS modal starts below the status bar. */
export function ScreenInsets({
  options,
  children,
}: ScreenInsetsProps): ReactElement {
  const windowInsets = useSafeAreaInsets();
  const isPageSheet = !useTheme().isAndroid && options.presentation === 'modal';
  const insets = useMemo(
    () => (isPageSheet ? { ...windowInsets, top: 0 } : windowInsets),
    [isPageSheet, windowInsets],
  );
  return (
    <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
  );
}
