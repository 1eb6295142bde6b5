import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import type { Report } from '@data/documents/report/readReport';
import { joinPhrases } from '@data/things/describeThing';
import { formatCount } from '@data/values/formatCount';
import { formatTotals } from '@data/values/formatMoney';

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
        {formatTotals(report.totals, locale) || 'No values yet'}
      </Text>
      <Text variant="subtitle" numberOfLines={3}>
        {joinPhrases([
          formatCount(report.items.length, 'Thing'),
          report.scopeTitle,
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.lg },
});
