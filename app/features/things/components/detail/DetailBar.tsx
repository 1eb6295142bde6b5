import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@app/components/Text';
import { useTheme } from '@app/theme/useTheme';
import { DURATIONS_MS, SPACING } from '@data/design/tokens';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { BackButton } from './BackButton';

export const DETAIL_BAR_HEIGHT = 52;

interface DetailBarProps {
  title?: string;
  /** Shows an opaque bar with the title. Otherwise only the controls show. */
  isOpaque?: boolean;
  children?: ReactNode;
}

/** The header of Detail. It floats above the content. */
export function DetailBar({
  title,
  isOpaque = false,
  children,
}: DetailBarProps): ReactElement {
  const { colors, isAndroid } = useTheme();
  const isTitleCentered = !useIsNarrow() && !isAndroid;
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: isOpaque ? 1 : 0,
      duration: DURATIONS_MS.fade,
      useNativeDriver: true,
    }).start();
  }, [isOpaque, opacity]);

  return (
    <View
      style={[
        styles.bar,
        !isOpaque && styles.passThrough,
        { paddingTop: insets.top, height: insets.top + DETAIL_BAR_HEIGHT },
      ]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          {
            opacity,
            backgroundColor: colors.surface,
            borderColor: colors.separator,
          },
        ]}
      />
      <View style={[styles.side, isTitleCentered && styles.balancedSide]}>
        <BackButton isOnPicture={!isOpaque} />
      </View>
      {isOpaque && (
        <Text variant="navigation" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.balancedSide, styles.actions]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  passThrough: { pointerEvents: 'box-none' },
  background: { borderBottomWidth: 1, pointerEvents: 'none' },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  balancedSide: { flexGrow: 1, minWidth: 92 },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
