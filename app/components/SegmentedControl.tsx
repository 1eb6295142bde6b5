import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces the visible label. */
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isAndroid, isLargeText } = useTheme();
  const { haptics } = useServices();
  const isStacked = isLargeText && segments.some(segment => !segment.icon);
  const selectedColor = isAndroid ? 'accent' : 'text';
  const unselectedColor = isAndroid ? 'text' : 'textSecondary';
  const selectedBackground = isAndroid
    ? colors.accentSoft
    : colors.surfaceRaised;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        !isStacked && styles.row,
        isAndroid
          ? [styles.androidTrack, { borderColor: colors.outline }]
          : [styles.iosTrack, { backgroundColor: colors.fill }],
      ]}
    >
      {segments.map((segment, index) => {
        const isSelected = segment.value === value;
        const color = isSelected ? selectedColor : unselectedColor;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.playFeedback('selection');
              onChange(segment.value);
            }}
            style={[
              styles.segment,
              !segment.icon && !isStacked && styles.stretched,
              !isAndroid && styles.iosSegment,
              isAndroid &&
                index > 0 &&
                (isStacked ? styles.dividerAbove : styles.dividerBefore),
              { borderColor: isAndroid ? colors.outline : colors.fill },
              isSelected && { backgroundColor: selectedBackground },
            ]}
          >
            {segment.icon ? (
              <Icon name={segment.icon} size={20} color={color} />
            ) : (
              <>
                {isAndroid && isSelected && (
                  <Icon name="check" size={18} color={color} />
                )}
                <Text
                  variant="chip"
                  color={color}
                  weight={isSelected ? '600' : '500'}
                  numberOfLines={1}
                >
                  {segment.label}
                </Text>
              </>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  iosTrack: { borderRadius: 12 },
  androidTrack: { borderWidth: 1, borderRadius: 23, overflow: 'hidden' },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 48,
    minHeight: 44,
    paddingVertical: SPACING.xs,
  },
  stretched: { flex: 1 },
  // The border insets the selection in its track, and is part of the touch target.
  iosSegment: { borderWidth: 3, borderRadius: 12 },
  dividerBefore: { borderLeftWidth: 1 },
  dividerAbove: { borderTopWidth: 1 },
});
