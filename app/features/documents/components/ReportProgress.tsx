import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ProgressBar } from '@app/components/ProgressBar';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

/** The share of the bar that loading the photos fills. Printing reports no progress. */
const PHOTO_SHARE = 0.85;

/** `progress` is the share of the photos that are loaded, or null while the pages print. */
export function ReportProgress({
  progress,
}: {
  progress: number | null;
}): ReactElement {
  const { colors } = useTheme();
  const label = progress === null ? 'Creating the PDF…' : 'Adding photos…';
  useAnnouncement(label);
  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <Text weight="500" style={styles.label}>
          {label}
        </Text>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </View>
      <ProgressBar
        label={label}
        value={(progress ?? 1) * PHOTO_SHARE}
        max={1}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', gap: SPACING.sm, minHeight: 52 },
  status: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
