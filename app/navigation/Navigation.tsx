import { type ReactElement, type Ref, useMemo, useState } from 'react';
import {
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';

import { createNavigationTheme } from '@app/theme/createNavigationTheme';
import { useTheme } from '@app/theme/useTheme';

import { FEATURES } from './registry';
import { RootNavigator } from './RootNavigator';
import type { Routes } from './routes';

export interface NavigationProps {
  navigationRef?: Ref<NavigationContainerRef<Routes>>;
}

/** The navigators, with each feature's provider around them and its background work beside them. */
export function Navigation({ navigationRef }: NavigationProps): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);

  return FEATURES.reduceRight(
    (children, { Provider }) =>
      Provider ? <Provider>{children}</Provider> : children,
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
      {isReady &&
        FEATURES.map(
          ({ Background }, index) => Background && <Background key={index} />,
        )}
    </NavigationContainer>,
  );
}
