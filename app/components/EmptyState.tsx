import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import type { ButtonProps } from './Button';
import { Button } from './Button';
import { Heading, type HeadingProps } from './Heading';
import type { IconName } from './Icon';
import type { IconTileProps } from './IconTile';
import { IconTile } from './IconTile';

/** In a lower window, the picture can push the action out of view. */
const MIN_WINDOW_HEIGHT = 700;

interface EmptyStateProps extends HeadingProps {
  icon?: IconName;
  iconColor?: IconTileProps['color'];
  illustration?: ReactNode;
  /** Set it when controls take the top of the screen, as a search's do. */
  isBelowControls?: boolean;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon,
  iconColor = 'accent',
  illustration,
  isBelowControls = false,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const hasPicture =
    height >= MIN_WINDOW_HEIGHT || !(isLargeText || isBelowControls);
  return (
    <View style={[styles.container, isLargeText && styles.fullWidth]}>
      {hasPicture && illustration}
      {hasPicture && icon && (
        <IconTile
          icon={icon}
          color={iconColor}
          size={88}
          glyphSize={44}
          style={styles.tile}
        />
      )}
      <Heading
        title={title}
        message={message}
        style={hasPicture && styles.heading}
      />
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
  heading: { marginTop: SPACING.lg },
  action: { marginTop: SPACING.lg, minWidth: 200 },
});
