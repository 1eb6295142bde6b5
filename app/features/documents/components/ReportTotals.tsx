import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import {
  describeReportScope,
  describeReportValue,
} from '@data/documents/report/describeReport';
import type { Report } from '@data/documents/report/readReport';

export function ReportTotals({ report }: { report: Report }): ReactElement {
  const { colors, radii } = useTheme();
  const { locale } = useServices();
  return (
    <View
      accessible
      style={[
        styles.card,
        { backgroundColor: colors.accentSoft, borderRadius: radii.group },
      ]}
    >
      <Text variant="title" color="accent">
        {describeReportValue(report, locale)}
      </Text>
      <Text variant="subtitle" numberOfLines={3}>
        {describeReportScope(report)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.lg },
});
