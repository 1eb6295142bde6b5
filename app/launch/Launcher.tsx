import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import type { Services } from '@app/services/Services';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { UserError } from '@data/errors';
import { InventoryProvider } from '@data/hooks/InventoryProvider';

import { FailureScreen } from './FailureScreen';
import type { Launch } from './launchApp';

interface LauncherProps {
  launchApp(services: Services): Promise<Launch>;
  children: ReactNode;
}

type LaunchState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | ({ status: 'open' } & Launch);

/** Renders `children` inside the store and inventory providers, once both are open. */
export function Launcher({ launchApp, children }: LauncherProps): ReactElement {
  const services = useServices();
  const { colors } = useTheme();
  const [state, setState] = useState<LaunchState>({ status: 'opening' });

  useEffect(() => {
    if (state.status === 'opening') {
      launchApp(services).then(
        result => setState({ status: 'open', ...result }),
        error => {
          console.warn('Failed to open the inventory', error);
          setState({ status: 'failed', error });
        },
      );
    }
  }, [state.status, launchApp, services]);

  switch (state.status) {
    case 'opening':
      // Continues the launch screen: a spinner would only flash.
      return (
        <View style={[styles.fill, { backgroundColor: colors.background }]} />
      );
    case 'failed':
      return (
        <FailureScreen
          title="Couldn’t open your inventory"
          message={
            state.error instanceof UserError
              ? state.error.message
              : 'Nothing has been deleted. Check that this device has free storage, then try again. Don’t uninstall Holdall: that removes your data.'
          }
          onRetry={() => setState({ status: 'opening' })}
        />
      );
    case 'open':
      return (
        <StoreProvider store={state.store}>
          <InventoryProvider inventory={state.inventory}>
            {children}
          </InventoryProvider>
        </StoreProvider>
      );
  }
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
