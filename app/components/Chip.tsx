import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Omit it when the chip is a menu's anchor. */
  onPress?(): void;
  /** Makes a pressable chip a checkbox. */
  isSelected?: boolean;
  hasDropdown?: boolean;
  leading?: ReactNode;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  hasDropdown = false,
  leading,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors, radii, isAndroid } = useTheme();
  const color = isSelected ? 'accent' : 'text';
  const background = isSelected ? colors.accentSoft : colors.surface;
  const isOutlined = isAndroid && !isSelected;
  const isCheckbox = isSelected !== undefined && !hasDropdown;

  const content = (
    <View
      style={[
        styles.chip,
        {
          borderRadius: radii.chip,
          borderColor: isOutlined ? colors.outline : background,
        },
        !isOutlined && { backgroundColor: background },
        Boolean(leading) && styles.withLeading,
        hasDropdown && styles.withDropdown,
      ]}
    >
      {leading}
      <Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {hasDropdown && (
        <Icon
          name={isAndroid ? 'menu-down' : 'chevron-down'}
          size={18}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      )}
    </View>
  );

  // The padding is part of the touch target: hitSlop does not reach a native menu's anchor.
  return onPress ? (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? isSelected : undefined}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.target}>{content}</View>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 6, maxWidth: 240, flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
  },
  withLeading: { paddingLeft: 3, gap: 6 },
  withDropdown: { paddingRight: 6 },
  label: { flexShrink: 1 },
});
