import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PageDots, type PagePosition } from '@app/components/PageDots';
import { Touchable } from '@app/components/Touchable';

interface PageControlProps extends PagePosition {
  onSelect(pageIndex: number): void;
}

/** Shows a pager's position. A tap opens the next page. */
export function PageControl({
  onSelect,
  ...position
}: PageControlProps): ReactElement {
  const { pageIndex, pageCount } = position;
  return (
    <Touchable
      aria-label={`Page ${pageIndex + 1} of ${pageCount}. Next page`}
      onPress={() => onSelect((pageIndex + 1) % pageCount)}
      style={styles.control}
    >
      <PageDots
        {...position}
        dotSize={7}
        currentWidth={22}
        currentColor="accent"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    alignSelf: 'center',
    justifyContent: 'center',
    height: 48,
    paddingHorizontal: 24,
  },
});
