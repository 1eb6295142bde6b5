import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Separator } from './Separator';

export interface ActionRowProps {
  title: string;
  onPress(): void;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function ActionRow({
  title,
  onPress,
  icon,
  isDestructive = false,
  isDisabled = false,
  isLoading = false,
}: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  const enabledColor = isDestructive ? 'danger' : 'accent';
  const color = isDisabled ? 'textSecondary' : enabledColor;
  return (
    <Touchable
      feedback="highlight"
      aria-label={title}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Separator />
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text color={color} weight="500" style={styles.title}>
        {title}
      </Text>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  title: { flex: 1 },
});
