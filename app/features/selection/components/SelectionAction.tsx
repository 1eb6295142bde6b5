import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { type ColorName, SPACING } from '@data/design/tokens';

interface SelectionActionProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  isDisabled: boolean;
  onPress(): void;
}

export function SelectionAction({
  label,
  icon,
  color = 'accent',
  isDisabled,
  onPress,
}: SelectionActionProps): ReactElement {
  const shownColor = isDisabled ? 'outline' : color;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} size={24} color={shownColor} />
      <Text variant="tab" color={shownColor} weight="600" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
});
