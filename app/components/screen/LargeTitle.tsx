import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING, TYPE_STYLES } from '@data/design/tokens';

import { Text } from '../Text';

/** In a narrower window, an enlarged iOS title leaves no room for its action. */
const MIN_SCALING_WIDTH = 360;

export interface LargeTitleProps {
  title: string;
  subtitle?: ReactNode;
  action?: ReactNode;
}

export function LargeTitle({
  title,
  subtitle,
  action,
}: LargeTitleProps): ReactElement {
  const { isAndroid } = useTheme();
  const { width } = useWindowDimensions();
  const isScalable = isAndroid || width >= MIN_SCALING_WIDTH;
  return (
    <View style={[styles.container, !isAndroid && styles.iosInset]}>
      <View style={styles.row}>
        <Text
          role="heading"
          variant="largeTitle"
          allowFontScaling={isScalable}
          style={[styles.title, !isScalable && TYPE_STYLES.largeTitle]}
        >
          {title}
        </Text>
        {action}
      </View>
      {typeof subtitle === 'string' ? (
        <Text variant="subtitle" color="textSecondary">
          {subtitle}
        </Text>
      ) : (
        subtitle
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  iosInset: { paddingLeft: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 44,
  },
  title: { flexGrow: 1, flexShrink: 1, letterSpacing: -0.5 },
});
