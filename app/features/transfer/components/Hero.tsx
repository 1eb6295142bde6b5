import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, type IconTileProps } from '@app/components/IconTile';
import { Text } from '@app/components/Text';
import { SPACING } from '@data/design/tokens';

interface HeroProps extends Pick<IconTileProps, 'icon' | 'color'> {
  title: string;
  message: string;
}

/** Says at the top of a step what the step is about. */
export function Hero({ icon, color, title, message }: HeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <IconTile
        icon={icon}
        color={color}
        size={72}
        glyphSize={38}
        style={styles.tile}
      />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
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
