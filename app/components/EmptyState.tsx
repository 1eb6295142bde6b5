import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import type { ButtonProps } from './Button';
import { Button } from './Button';
import type { IconName } from './Icon';
import type { IconTileProps } from './IconTile';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  iconColor?: IconTileProps['color'];
  illustration?: ReactNode;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon,
  iconColor = 'accent',
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.container, isLargeText && styles.fullWidth]}>
      {illustration}
      {icon && (
        <IconTile
          icon={icon}
          color={iconColor}
          size={88}
          glyphSize={44}
          style={styles.tile}
        />
      )}
      <Text
        role="heading"
        variant="title"
        align="center"
        numberOfLines={4}
        style={styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  fullWidth: { paddingHorizontal: SPACING.xs },
  tile: { borderRadius: 26 },
  title: { marginTop: SPACING.lg, maxWidth: '100%' },
  action: { marginTop: SPACING.lg, minWidth: 200 },
});
