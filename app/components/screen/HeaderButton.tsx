import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface HeaderButtonProps {
  label: string;
  onPress(): void;
  /** Bold on iOS, and a filled button on Android. */
  isPrimary?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function HeaderButton({
  label,
  onPress,
  isPrimary = false,
  isDisabled = false,
  isLoading = false,
}: HeaderButtonProps): ReactElement {
  const { colors, isAndroid, isLargeText } = useTheme();
  const isFilled = isAndroid && isPrimary;
  const enabledColor = isFilled ? 'onAccent' : 'accent';
  const color = isDisabled ? 'textSecondary' : enabledColor;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={SPACING.xs}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFilled && [
          styles.filled,
          { backgroundColor: isDisabled ? colors.fill : colors.accent },
        ],
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Text
          variant={isAndroid && !isLargeText ? 'chip' : 'navigation'}
          weight={isPrimary ? '600' : '400'}
          color={color}
          numberOfLines={1}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  filled: { minHeight: 40, paddingHorizontal: SPACING.xxl, borderRadius: 999 },
});
