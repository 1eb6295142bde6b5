import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { Theme } from '@app/theme/createTheme';

import type { Presentation } from './Feature';

/** Returns the options that every screen of a presentation starts with. */
export function getScreenOptions(
  presentation: Presentation,
  { colors, radii, isAndroid }: Theme,
): NativeStackNavigationOptions {
  const headerOptions: NativeStackNavigationOptions = {
    title: '',
    headerShadowVisible: false,
    headerTintColor: isAndroid ? colors.text : colors.accent,
    headerTitleStyle: isAndroid
      ? { color: colors.text, fontSize: 22, fontWeight: '400' }
      : { color: colors.text },
  };
  switch (presentation) {
    case 'tab':
      return { headerShown: false };
    case 'push':
      return headerOptions;
    case 'modal':
      return { ...headerOptions, presentation: 'modal' };
    case 'fullScreen':
      return {
        ...headerOptions,
        presentation: 'fullScreenModal',
        headerShown: false,
      };
    case 'sheet':
      return {
        presentation: 'formSheet',
        headerShown: false,
        sheetAllowedDetents: 'fitToContents',
        sheetCornerRadius: radii.sheet,
        sheetGrabberVisible: true,
        contentStyle: { backgroundColor: colors.surface },
      };
  }
}
