import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';

import { SEPARATOR_HEIGHT } from './Separator';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps one row of a virtualized list, so that the rows together look like a ListGroup. */
export function ListCell({
  isFirst,
  isLast,
  children,
}: ListCellProps): ReactElement {
  const { colors, radii } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface },
        isFirst && {
          borderTopLeftRadius: radii.group,
          borderTopRightRadius: radii.group,
        },
        isLast && {
          borderBottomLeftRadius: radii.group,
          borderBottomRightRadius: radii.group,
        },
      ]}
    >
      <View style={isFirst && styles.firstRow}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  firstRow: { marginTop: -SEPARATOR_HEIGHT },
});
