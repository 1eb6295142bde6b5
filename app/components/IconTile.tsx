import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import type { ThingColor } from '@data/records/thing';

import type { IconName } from './Icon';
import { Icon } from './Icon';

export interface IconTileProps {
  icon: IconName;
  color: ThingColor | 'accent' | 'danger';
  /** The side of the square. Without it, `style` sizes the tile. */
  size?: number;
  glyphSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({
  icon,
  color,
  size,
  glyphSize = size ? Math.round(size * 0.56) : 64,
  style,
}: IconTileProps): ReactElement {
  const { colors, palette, radii } = useTheme();
  const { glyph, tile } =
    color === 'accent' || color === 'danger'
      ? { glyph: colors[color], tile: colors[`${color}Soft`] }
      : palette[color];
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: tile },
        size !== undefined && {
          width: size,
          height: size,
          borderRadius: radii.thumbnail,
        },
        style,
      ]}
    >
      <Icon name={icon} size={glyphSize} tint={glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
