import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { useTheme } from '@app/theme/useTheme';
import { type ImportPreview, listImportCounts } from '@data/csv/describeImport';
import { SPACING } from '@data/design/tokens';

export function ImportCounts({
  preview,
}: {
  preview: ImportPreview;
}): ReactElement {
  const { colors, radii, isLargeText } = useTheme();
  return (
    <View style={[styles.counts, !isLargeText && styles.row]}>
      {listImportCounts(preview).map(({ label, count, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${count}`}
          style={[
            styles.tile,
            isLargeText ? styles.wideTile : styles.narrowTile,
            { backgroundColor: colors.surface, borderRadius: radii.group },
          ]}
        >
          <Text variant="section" color={color}>
            {count}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  tile: { padding: SPACING.md },
  narrowTile: { flex: 1 },
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
