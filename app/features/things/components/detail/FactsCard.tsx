import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import chunk from 'lodash/chunk';

import { ListGroup } from '@app/components/list/ListGroup';
import { Text } from '@app/components/Text';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import { useToday } from '@data/hooks/useToday';
import type { Thing } from '@data/records/thing';
import { listFacts } from '@data/things/thingFacts';

const MIN_COLUMN_WIDTH = 120;
const MAX_COLUMN_COUNT = 3;

export function FactsCard({ thing }: { thing: Thing }): ReactElement {
  const { colors, fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const facts = listFacts(thing, useToday(), useServices().locale);
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT));

  return (
    <ListGroup>
      {chunk(facts, columnCount).map((rowFacts, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <ListGroup.Separator />
          {rowFacts.map(({ label, value }, index) => (
            <View
              key={label}
              accessible
              style={[
                styles.fact,
                index > 0 && styles.divided,
                { borderColor: colors.separator },
              ]}
            >
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text variant="cardName">{value}</Text>
            </View>
          ))}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 14 },
  fact: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  divided: { borderLeftWidth: 1 },
});
