import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

export const SEPARATOR_HEIGHT = 1;

/** A line along its parent's top edge. A ListGroup clips its first row's line. */
export function Separator({
  inset = SPACING.lg,
}: {
  inset?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.separator,
        { left: inset, backgroundColor: colors.separator },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  separator: {
    position: 'absolute',
    top: 0,
    right: 0,
    height: SEPARATOR_HEIGHT,
  },
});
