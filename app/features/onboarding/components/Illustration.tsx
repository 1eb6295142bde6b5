import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createTheme } from '@app/theme/createTheme';
import { ThemeContext, useTheme } from '@app/theme/useTheme';

const CANVAS_WIDTH = 390;
const CANVAS_HEIGHT = 380;

interface IllustrationProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** Scales a drawing on a 390 by 380 canvas to fit. Drawings sit on brand green, so they are always light. */
export function Illustration({
  width,
  height,
  children,
}: IllustrationProps): ReactElement {
  const { platform } = useTheme();
  const lightTheme = createTheme({
    platform,
    colorScheme: 'light',
    systemFontScale: 1,
    extraFontScale: 1,
  });
  const scale = Math.min(width / CANVAS_WIDTH, height / CANVAS_HEIGHT);
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <ThemeContext value={lightTheme}>{children}</ThemeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  canvas: {
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
