import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createTheme } from '@app/theme/createTheme';
import { ThemeContext } from '@app/theme/useTheme';

export const WINDOW_INSETS = { top: 50, bottom: 30, left: 0, right: 0 };

/** Returns a `wrapper` that provides only the theme and the safe area. */
export function createThemeWrapper(platform: 'ios' | 'android') {
  const theme = createTheme({
    platform,
    colorScheme: 'light',
    systemFontScale: 1,
    extraFontScale: 1,
  });
  return function ThemeWrapper({ children }: PropsWithChildren) {
    return (
      <ThemeContext value={theme}>
        <SafeAreaInsetsContext value={WINDOW_INSETS}>
          {children}
        </SafeAreaInsetsContext>
      </ThemeContext>
    );
  };
}
