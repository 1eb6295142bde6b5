import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { Heading } from './Heading';
import { IconTile, type IconTileProps } from './IconTile';

interface HeroProps extends Pick<IconTileProps, 'icon' | 'color'> {
  title: string;
  message: string;
  /** Announces the title when it appears. For the result of a user's action. */
  isAlert?: boolean;
}

/** Says at the top of a step what the step is about. */
export function Hero({
  icon,
  color,
  title,
  message,
  isAlert = false,
}: HeroProps): ReactElement {
  const { isLargeText } = useTheme();
  useAnnouncement(isAlert ? title : null);
  return (
    <View style={styles.hero}>
      {!isLargeText && (
        <IconTile
          icon={icon}
          color={color}
          size={72}
          glyphSize={38}
          style={styles.tile}
        />
      )}
      <Heading title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  tile: { borderRadius: 20, marginBottom: SPACING.sm },
});
