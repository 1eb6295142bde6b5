import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@app/components/ProgressBar';
import { Text } from '@app/components/Text';
import { useTheme } from '@app/theme/useTheme';
import { describeStorage } from '@data/account/describePlan';
import type { Account } from '@data/api/types';
import { SPACING } from '@data/design/tokens';
import { formatBytes } from '@data/values/formatCount';

export function StorageMeter({ account }: { account: Account }): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { used, quota } = describeStorage(account);
  const series = [
    { label: 'Photos', bytes: account.photoBytes, color: colors.accent },
    { label: 'Files', bytes: account.fileBytes, color: colors.accentMuted },
  ];
  return (
    <View style={styles.meter}>
      <Text variant="title">
        {used}
        <Text color="textSecondary" variant={isLargeText ? 'caption' : 'body'}>
          {' '}
          / {quota}
        </Text>
      </Text>
      <ProgressBar
        label="Cloud storage used"
        value={account.photoBytes}
        secondaryValue={account.fileBytes}
        max={account.storageQuotaBytes}
        height={12}
      />
      <View style={styles.legend}>
        {series.map(({ label, bytes, color }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="caption" color="textSecondary">
              {label} {formatBytes(bytes)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.sm, padding: SPACING.lg },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
