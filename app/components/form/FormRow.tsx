import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement } from 'react';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

const MIN_WINDOW_WIDTH = 380;

interface FormRowProps {
  children: [ReactElement, ReactElement];
  /** The first field's width as a multiple of the second's. */
  widthRatio?: number;
}

/** Two fields, side by side on Android when both fit. */
export function FormRow({
  children,
  widthRatio = 1,
}: FormRowProps): ReactElement {
  const { isAndroid, fontScale } = useTheme();
  const { width } = useWindowDimensions();
  if (!isAndroid || width / fontScale < MIN_WINDOW_WIDTH) {
    return (
      <>
        {children[0]}
        {children[1]}
      </>
    );
  }
  return (
    <View style={styles.row}>
      <View style={{ flex: widthRatio }}>{children[0]}</View>
      <View style={styles.second}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  second: { flex: 1 },
});
