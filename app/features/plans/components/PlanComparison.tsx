import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { ListGroup } from '@app/components/list/ListGroup';
import { Text } from '@app/components/Text';
import { useTheme } from '@app/theme/useTheme';
import { PLAN_FEATURES, PLAN_LABELS } from '@data/account/describePlan';
import { SPACING } from '@data/design/tokens';

/** Three columns do not fit a phone at larger text sizes. */
const MAX_TABLE_FONT_SCALE = 1.2;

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
        <Text variant="cardName" weight={isPlus ? '600' : '400'} color={color}>
          {value}
        </Text>
      )}
    </View>
  );
}

function describeAllowance({ free, plus }: Feature, separator = ', '): string {
  return free === true
    ? 'Included in both plans'
    : `${free} on Free${separator}${plus} on Plus`;
}

export function PlanComparison(): ReactElement {
  const { fontScale } = useTheme();
  if (fontScale > MAX_TABLE_FONT_SCALE) {
    return (
      <ListGroup>
        {PLAN_FEATURES.map(feature => (
          <ListGroup.Row
            key={feature.label}
            title={feature.label}
            titleWeight="600"
            subtitle={describeAllowance(feature, '\n')}
          />
        ))}
      </ListGroup>
    );
  }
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
          aria-label={`${feature.label}: ${describeAllowance(feature)}`}
          style={styles.row}
        >
          <Text variant="cardName" weight="400" style={styles.label}>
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
  label: {
    flex: 1,
    alignSelf: 'center',
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  cell: {
    width: '27%',
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
