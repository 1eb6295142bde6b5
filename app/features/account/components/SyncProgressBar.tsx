import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@app/components/ProgressBar';
import { Text } from '@app/components/Text';
import { SPACING } from '@data/design/tokens';
import { describeProgress } from '@data/sync/describeSync';
import { useSyncState } from '@data/sync/useSync';

/** Shows while a sync of several requests runs. */
export function SyncProgressBar(): ReactElement | null {
  const progress = useSyncState(state => state.progress);
  if (!progress) {
    return null;
  }
  return (
    <View style={styles.progress}>
      {progress.totalCount !== null && (
        <ProgressBar
          label="Sync progress"
          value={progress.completedCount}
          max={progress.totalCount}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {describeProgress(progress)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
