import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DashedLine } from '@app/components/DashedLine';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

export interface TimelinePosition {
  isFirst: boolean;
  isLast: boolean;
}

export const TIMELINE_WIDTH = 38;
const DOT_SIZE = 10;
const LINE_GAP = 3;

/** The dot of a log row, level with its title, and the connector to its neighbors. */
export function TimelineMarker({
  isFirst,
  isLast,
}: TimelinePosition): ReactElement {
  const { colors, typography, fontScale } = useTheme();
  const dotTop =
    SPACING.md + (typography.body.lineHeight * fontScale - DOT_SIZE) / 2;
  return (
    <View style={styles.marker}>
      <View style={{ height: dotTop - LINE_GAP }}>
        {!isFirst && <DashedLine style={styles.line} />}
      </View>
      <View
        style={[
          styles.dot,
          isFirst
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { borderColor: colors.outline },
        ]}
      />
      {!isLast && <DashedLine style={styles.line} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACING.lg,
    alignItems: 'center',
    gap: LINE_GAP,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderRadius: DOT_SIZE / 2,
  },
  line: { flex: 1 },
});
