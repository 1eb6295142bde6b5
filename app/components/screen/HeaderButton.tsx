import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface HeaderButtonProps {
  label: string;
  onPress(): void;
  /** Bold on iOS, and a filled button on Android. */
  isPrimary?: boolean;
  /** Precedes the label with the chevron of an iOS back button. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function HeaderButton({
  label,
  onPress,
  isPrimary = false,
  hasChevron = false,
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
      onPress={() => onPress()}
      style={[
        styles.button,
        isFilled && [
          styles.filled,
          { backgroundColor: isDisabled ? colors.fill : colors.accent },
        ],
      ]}
    >
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-left" size={32} color={color} />
        </View>
      )}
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
    flexDirection: 'row',
    minHeight: 44,
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  chevron: { marginLeft: -14, marginRight: -2 },
  filled: { paddingHorizontal: SPACING.xxl, borderRadius: 999 },
});
