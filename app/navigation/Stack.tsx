import type { ComponentType, ReactElement } from 'react';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { Theme } from '@app/theme/createTheme';

import type { ScreenDefinition } from './Feature';
import type { Routes } from './routes';
import { getScreenOptions } from './screenOptions';

export const Stack = createNativeStackNavigator<Routes>();

export function renderScreen(
  { name, component, presentation, options }: ScreenDefinition,
  theme: Theme,
  extraOptions?: NativeStackNavigationOptions,
): ReactElement {
  return (
    <Stack.Screen
      key={name}
      name={name}
      // ScreenDefinition has already matched the component to its route.
      component={component as ComponentType}
      options={{
        ...getScreenOptions(presentation, theme),
        ...extraOptions,
        ...options,
      }}
    />
  );
}
