import type { ComponentType, PropsWithChildren } from 'react';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { RouteName, ScreenProps } from './routes';

/**
 * - `tab`: the first screen of a tab.
 * - `push`: pushed in the current tab, or above an open modal.
 * - `modal`: a page sheet on iOS and a full-screen dialog on Android.
 * - `sheet`: a bottom sheet as high as its content.
 * - `fullScreen`: covers everything and has no header.
 */
export type Presentation = 'tab' | 'push' | 'modal' | 'sheet' | 'fullScreen';

export type ScreenDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    presentation: Presentation;
    options?: NativeStackNavigationOptions;
  };
}[RouteName];

/** What a directory of app/features/ contributes to the app. */
export interface Feature {
  screens: ScreenDefinition[];
  /** Wraps the navigation container, inside the store and inventory providers. */
  Provider?: ComponentType<PropsWithChildren>;
  /** Mounted once, when navigation is ready. It can call `useAppNavigation`. */
  Background?: ComponentType;
}
