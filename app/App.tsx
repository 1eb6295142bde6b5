import type { ReactElement } from 'react';
import { SafeAreaProviderCompat } from '@react-navigation/elements';

import { StatusBar } from './components/StatusBar';
import { ToastProvider } from './components/toast/ToastProvider';
import { ErrorBoundary } from './launch/ErrorBoundary';
import { launchApp } from './launch/launchApp';
import { Launcher } from './launch/Launcher';
import { Navigation, type NavigationProps } from './navigation/Navigation';
import type { Services } from './services/Services';
import { ServicesContext } from './services/useServices';
import { ThemeProvider } from './theme/ThemeProvider';
import { useTheme } from './theme/useTheme';

interface AppProps extends NavigationProps {
  services: Services;
  launch?: typeof launchApp;
}

function ThemedStatusBar(): ReactElement {
  const isDark = useTheme().colorScheme === 'dark';
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

export function App({
  services,
  launch = launchApp,
  navigationRef,
}: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProviderCompat>
        <ThemeProvider>
          <ThemedStatusBar />
          <Launcher launchApp={launch}>
            <ErrorBoundary>
              <ToastProvider>
                <Navigation navigationRef={navigationRef} />
              </ToastProvider>
            </ErrorBoundary>
          </Launcher>
        </ThemeProvider>
      </SafeAreaProviderCompat>
    </ServicesContext>
  );
}
