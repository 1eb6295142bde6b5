import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@app/components/Badge';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import type { BillingPackage } from '@app/services/Billing';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { describeMonthlyCost, PERIOD_LABELS } from '../describePackage';

interface PackageOptionProps {
  billingPackage: BillingPackage;
  savingPercent: number;
  isSelected: boolean;
  onSelect(): void;
}

export function PackageOption({
  billingPackage,
  savingPercent,
  isSelected,
  onSelect,
}: PackageOptionProps): ReactElement {
  const { colors, radii, isLargeText } = useTheme();
  const { locale } = useServices();
  const { title, unit } = PERIOD_LABELS[billingPackage.period];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}, ${billingPackage.displayPrice} a ${unit}`}
      onPress={onSelect}
      style={[
        styles.option,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.accent : colors.surface,
          borderRadius: radii.group,
        },
      ]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'accent' : 'outline'}
        size={24}
      />
      <View style={[styles.content, !isLargeText && styles.contentInRow]}>
        <View style={styles.description}>
          <View style={styles.title}>
            <Text weight="600">{title}</Text>
            {savingPercent > 0 && (
              <Badge tone="accent" label={`Save ${savingPercent}%`} />
            )}
          </View>
          <Text variant="caption" color="textSecondary">
            {describeMonthlyCost(billingPackage, locale)}
          </Text>
        </View>
        <Text weight="700">
          {billingPackage.displayPrice}
          <Text variant="caption" color="textSecondary">
            {` / ${unit}`}
          </Text>
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
  },
  content: { flex: 1, justifyContent: 'space-between', gap: SPACING.xs },
  contentInRow: { flexDirection: 'row', alignItems: 'center' },
  description: { flexShrink: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
