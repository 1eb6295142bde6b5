import type { ReactElement } from 'react';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';

const THICKNESS = 2;
const DASH_LENGTH = 6;
const GAP_LENGTH = 4;

interface DashedLineProps {
  direction?: 'vertical' | 'horizontal';
  /** Gives the line its position and length. */
  style?: StyleProp<ViewStyle>;
}

/** The connector of trees and logs. A one-sided dashed border does not render on iOS. */
export function DashedLine({
  direction = 'vertical',
  style,
}: DashedLineProps): ReactElement {
  const { colors } = useTheme();
  const [length, setLength] = useState(0);
  const isVertical = direction === 'vertical';
  const dashCount = Math.ceil(length / (DASH_LENGTH + GAP_LENGTH));
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setLength(isVertical ? layout.height : layout.width)
      }
      style={[styles[direction], style]}
    >
      {Array.from({ length: dashCount }, (_, index) => {
        const offset = index * (DASH_LENGTH + GAP_LENGTH);
        return (
          <View
            key={index}
            style={[
              styles.dash,
              { backgroundColor: colors.connector },
              isVertical
                ? { top: offset, height: DASH_LENGTH }
                : { left: offset, width: DASH_LENGTH },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  vertical: { width: THICKNESS, overflow: 'hidden' },
  horizontal: { height: THICKNESS, overflow: 'hidden' },
  dash: {
    position: 'absolute',
    width: THICKNESS,
    height: THICKNESS,
    borderRadius: 1,
  },
});
