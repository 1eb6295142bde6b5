import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import type { ColorName } from '@data/design/tokens';
import { SPACING } from '@data/design/tokens';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentSoft', foreground: 'accent' },
  surface: { background: 'surface', foreground: 'accent' },
  neutral: { background: 'surface', foreground: 'text' },
  danger: { background: 'surface', foreground: 'danger' },
  text: { background: null, foreground: 'accent' },
} satisfies Record<
  string,
  { background: ColorName | null; foreground: ColorName }
>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** `large` is 52 high, `medium` 44, and `pill` 44 and fully round. */
  size?: 'large' | 'medium' | 'pill';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors, radii, minTouchSize, isLargeText } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const color = isDisabled ? 'textSecondary' : foreground;
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: minTouchSize, borderRadius: radii.button },
        styles[size],
        background && {
          backgroundColor: colors[isDisabled ? 'fill' : background],
        },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={isLarge ? 'body' : 'cardName'}
        weight="600"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: 52, paddingHorizontal: SPACING.xxl },
  medium: { paddingHorizontal: SPACING.md },
  pill: { paddingHorizontal: SPACING.lg, borderRadius: 999 },
  label: { flexShrink: 1 },
});
