import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { ListGroup } from '@app/components/list/ListGroup';
import { Text } from '@app/components/Text';
import { useTheme } from '@app/theme/useTheme';
import { PLAN_FEATURES, PLAN_LABELS } from '@data/account/describePlan';
import { SPACING } from '@data/design/tokens';

/** Three columns do not fit a phone at larger text sizes. */
const MAX_FONT_SCALE = 1.2;

type Feature = (typeof PLAN_FEATURES)[number];

function Cell({
  value,
  isPlus = false,
}: {
  value: Feature['free'];
  isPlus?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const color = isPlus ? 'accent' : 'textSecondary';
  return (
    <View
      style={[styles.cell, isPlus && { backgroundColor: colors.accentSoft }]}
    >
      {value === true ? (
        <Icon name="check" color={color} />
      ) : (
        <Text
          variant="cardName"
          weight={isPlus ? '600' : '400'}
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {value}
        </Text>
      )}
    </View>
  );
}

function describeFeature({ label, free, plus }: Feature): string {
  return free === true
    ? `${label}: included in both plans`
    : `${label}: ${free} on Free, ${plus} on Plus`;
}

export function PlanComparison(): ReactElement {
  return (
    <ListGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <Cell value={PLAN_LABELS.free} />
        <Cell value={PLAN_LABELS.plus} isPlus />
      </View>
      {PLAN_FEATURES.map(feature => (
        <View
          key={feature.label}
          accessible
          role="group"
          aria-label={describeFeature(feature)}
          style={styles.row}
        >
          <Text
            variant="cardName"
            weight="400"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {feature.label}
          </Text>
          <Cell value={feature.free} />
          <Cell value={feature.plus} isPlus />
          <ListGroup.Separator inset={SPACING.lg} />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 42 },
  label: { flex: 1, alignSelf: 'center', paddingLeft: SPACING.lg },
  cell: { width: 96, alignItems: 'center', justifyContent: 'center' },
});
