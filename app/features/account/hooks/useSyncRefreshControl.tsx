import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAction } from '@app/hooks/useAction';
import { useTheme } from '@app/theme/useTheme';
import { useSession, useSyncClient } from '@data/sync/useSync';

/** Returns the pull-to-refresh control, or undefined when there is nothing to sync with. */
export function useSyncRefreshControl():
  ReactElement<RefreshControlProps> | undefined {
  const client = useSyncClient();
  const { colors } = useTheme();
  const syncNow = useAction(() => client.syncNow());
  if (useSession().status !== 'signedIn') {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={syncNow.isRunning}
      onRefresh={() => syncNow.runAction()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
