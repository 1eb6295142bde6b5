import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import type { ColorName } from '@data/design/tokens';
import { SYNC_STATUS_LABELS, type SyncStatus } from '@data/sync/syncSlice';
import { useSyncState } from '@data/sync/useSync';

const ICONS: Record<SyncStatus, { name: IconName; color: ColorName }> = {
  localOnly: { name: 'cellphone', color: 'textSecondary' },
  syncing: { name: 'sync', color: 'accent' },
  synced: { name: 'cloud-check-outline', color: 'accent' },
  offline: { name: 'cloud-off-outline', color: 'textSecondary' },
  error: { name: 'cloud-alert-outline', color: 'danger' },
};

export function SyncStatusLabel({
  variant,
}: {
  variant: 'subtitle' | 'body';
}): ReactElement {
  const status = useSyncState(state => state.status);
  return (
    <View style={styles.label}>
      <Icon {...ICONS[status]} size={variant === 'body' ? 18 : 16} />
      <Text
        variant={variant}
        color={status === 'error' ? 'danger' : 'textSecondary'}
      >
        {SYNC_STATUS_LABELS[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
