import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';
import { TONES } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Uses the surface colour, which stays legible on any photo. */
  isOnPicture?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  isOnPicture = false,
  style,
}: BadgeProps): ReactElement {
  const { colors, radii } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        {
          backgroundColor: colors[isOnPicture ? 'surface' : background],
          borderRadius: radii.chip,
        },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
  },
});
