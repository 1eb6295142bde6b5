import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@app/components/Touchable';
import { useTheme } from '@app/theme/useTheme';

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
  onSelect(pageIndex: number): void;
}

/** Shows a pager's position. A tap opens the next page. */
export function PageDots({
  pageCount,
  pageIndex,
  onSelect,
}: PageDotsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`Page ${pageIndex + 1} of ${pageCount}. Next page`}
      onPress={() => onSelect((pageIndex + 1) % pageCount)}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex && styles.currentDot,
            {
              backgroundColor:
                index === pageIndex ? colors.accent : colors.outline,
            },
          ]}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    height: 48,
    paddingHorizontal: 24,
  },
  dot: { width: 7, height: 7, borderRadius: 4 },
  currentDot: { width: 22 },
});
