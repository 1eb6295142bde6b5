import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import range from 'lodash/range';

import { useTheme } from '@app/theme/useTheme';
import type { ColorName } from '@data/design/tokens';

export interface PagePosition {
  pageIndex: number;
  pageCount: number;
}

interface PageDotsProps extends PagePosition {
  dotSize: number;
  currentWidth: number;
  currentColor: ColorName;
}

/** One dot per page of a pager. The current page's dot is wider. */
export function PageDots({
  pageIndex,
  pageCount,
  dotSize,
  currentWidth,
  currentColor,
}: PageDotsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.dots, { gap: dotSize - 1 }]}>
      {range(pageCount).map(index => (
        <View
          key={index}
          style={{
            width: index === pageIndex ? currentWidth : dotSize,
            height: dotSize,
            borderRadius: dotSize / 2,
            backgroundColor:
              colors[index === pageIndex ? currentColor : 'outline'],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row' },
});
