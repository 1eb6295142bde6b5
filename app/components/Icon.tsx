import type { ReactElement } from 'react';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useTheme } from '@app/theme/useTheme';
import type { ColorName } from '@data/design/tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value outside the theme. Replaces `color`. */
  tint?: string;
}

/** A decorative glyph: screen readers skip it. */
export function Icon({
  name,
  size = 22,
  color = 'textSecondary',
  tint,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? colors[color]}
    />
  );
}
