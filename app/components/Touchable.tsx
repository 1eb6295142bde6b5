import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Animated, Pressable } from 'react-native';

import { useReduceMotion } from '@app/hooks/useReduceMotion';
import { useTheme } from '@app/theme/useTheme';
import { DURATIONS_MS } from '@data/design/tokens';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** `scale` suits buttons and cards, and `highlight` suits rows. */
  feedback?: 'scale' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.98;

function ScalingPressable({
  style,
  ...props
}: Omit<TouchableProps, 'feedback'>): ReactElement {
  const isMotionReduced = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(0));

  function animatePress(toValue: number): void {
    Animated.timing(progress, {
      toValue,
      duration: DURATIONS_MS.press,
      useNativeDriver: true,
    }).start();
  }

  function interpolateTo(
    pressedValue: number,
  ): Animated.AnimatedInterpolation<number> {
    return progress.interpolate({
      inputRange: [0, 1],
      outputRange: [1, pressedValue],
    });
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[
        style,
        {
          opacity: interpolateTo(0.7),
          transform: [
            { scale: interpolateTo(isMotionReduced ? 1 : PRESSED_SCALE) },
          ],
        },
      ]}
    />
  );
}

/** A Pressable with the app's press feedback. Its role defaults to `button`. */
export function Touchable({
  feedback = 'scale',
  style,
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  if (feedback === 'scale') {
    return <ScalingPressable style={style} {...props} />;
  }
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && { backgroundColor: colors.fill },
      ]}
    />
  );
}
