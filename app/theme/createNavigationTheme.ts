import type { Theme as NavigationTheme } from '@react-navigation/native';
import { DefaultTheme } from '@react-navigation/native';

import type { Theme } from './createTheme';

export function createNavigationTheme({
  colorScheme,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
  };
}
