import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@app/components/Icon';
import { useReduceMotion } from '@app/hooks/useReduceMotion';
import { useTheme } from '@app/theme/useTheme';
import { DURATIONS_MS } from '@data/design/tokens';

const SIZE = 184;
const HALO_SIZE = 140;
const CORE_SIZE = 92;

/** The picture of a phone waiting for a tag. It pulses while `isWaiting`. */
export function TagRings({ isWaiting }: { isWaiting: boolean }): ReactElement {
  const { colors } = useTheme();
  const isPulsing = !useReduceMotion() && isWaiting;
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isPulsing) {
      const animation = Animated.loop(
        Animated.timing(progress, {
          toValue: 1,
          duration: DURATIONS_MS.pulse,
          easing: Easing.inOut(Easing.ease),
          useNativeDriver: true,
        }),
      );
      animation.start();
      return () => animation.reset();
    }
  }, [isPulsing, progress]);

  const scale = progress.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 1.16, 1],
  });
  return (
    <View aria-hidden style={styles.rings}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={SIZE / 2 - 1}
          fill="none"
          stroke={colors.accentMuted}
          strokeOpacity={0.6}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <Animated.View
        style={[
          styles.halo,
          { backgroundColor: colors.accentSoft, transform: [{ scale }] },
        ]}
      />
      <View style={[styles.core, { backgroundColor: colors.accent }]}>
        <Icon name="cellphone-nfc" size={46} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rings: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
  },
  core: {
    width: CORE_SIZE,
    height: CORE_SIZE,
    borderRadius: CORE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
