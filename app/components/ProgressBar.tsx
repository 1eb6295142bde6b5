import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import type { ColorName } from '@data/design/tokens';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  /** A second amount, drawn after `value` in `accentMuted`. */
  secondaryValue?: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  label,
  value,
  max,
  secondaryValue = 0,
  color = 'accent',
  height = 6,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const total = Math.max(max, value + secondaryValue);

  function toPercent(amount: number): number {
    return total > 0 ? (amount / total) * 100 : 0;
  }

  function getSegmentStyle(amount: number, colorName: ColorName): ViewStyle {
    return {
      flexShrink: 1,
      width: `${toPercent(amount)}%`,
      minWidth: amount > 0 ? height : 0,
      backgroundColor: colors[colorName],
    };
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(toPercent(value + secondaryValue))}
      style={[styles.track, { height, backgroundColor: colors.fill }]}
    >
      <View
        style={[
          secondaryValue === 0 && styles.rounded,
          getSegmentStyle(value, color),
        ]}
      />
      {secondaryValue > 0 && (
        <View style={getSegmentStyle(secondaryValue, 'accentMuted')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    borderRadius: 999,
    overflow: 'hidden',
  },
  rounded: { borderRadius: 999 },
});
