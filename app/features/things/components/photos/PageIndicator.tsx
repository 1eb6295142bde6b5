import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import range from 'lodash/range';

import { Text } from '@app/components/Text';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

const MAX_DOT_COUNT = 8;

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export function PageIndicator({
  pageIndex,
  pageCount,
}: PageIndicatorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.pill, { backgroundColor: colors.surface }]}
    >
      {pageCount > MAX_DOT_COUNT ? (
        <Text variant="badge">
          {pageIndex + 1} / {pageCount}
        </Text>
      ) : (
        range(pageCount).map(index => (
          <View
            key={index}
            style={[
              styles.dot,
              index === pageIndex && styles.currentDot,
              {
                backgroundColor:
                  index === pageIndex ? colors.text : colors.outline,
              },
            ]}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 20,
    paddingHorizontal: SPACING.sm,
    borderRadius: 999,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  currentDot: { width: 14 },
});
