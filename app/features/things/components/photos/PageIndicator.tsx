import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageDots, type PagePosition } from '@app/components/PageDots';
import { Text } from '@app/components/Text';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

const MAX_DOT_COUNT = 8;

export function PageIndicator({
  pageIndex,
  pageCount,
}: PagePosition): ReactElement {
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
        <PageDots
          pageIndex={pageIndex}
          pageCount={pageCount}
          dotSize={6}
          currentWidth={14}
          currentColor="text"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 20,
    paddingHorizontal: SPACING.sm,
    borderRadius: 999,
  },
});
