import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@data/design/tokens';
import { SPACING } from '@data/design/tokens';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextLinkProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  color?: ColorName;
  accessibilityLabel?: string;
}

/** An inline action, such as "Move". Its touch target extends past its layout box. */
export function TextLink({
  label,
  onPress,
  icon,
  color = 'accent',
  accessibilityLabel = label,
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.link}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="cardName" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 48,
    paddingHorizontal: SPACING.sm,
    marginVertical: -SPACING.md,
    marginHorizontal: -SPACING.sm,
  },
});
