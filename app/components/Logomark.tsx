import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@app/theme/useTheme';
import { BRAND_COLORS } from '@data/design/tokens';

interface LogomarkProps {
  size: number;
  /** `tile` is the app icon. The others are the bag alone, for a surface or for brand green. */
  variant?: 'tile' | 'onSurface' | 'onBrand';
}

export function Logomark({
  size,
  variant = 'tile',
}: LogomarkProps): ReactElement {
  const { colors } = useTheme();
  const isOnSurface = variant === 'onSurface';
  const bagColor = isOnSurface ? colors.accent : BRAND_COLORS.cream;
  const stitchColor = isOnSurface ? colors.surface : BRAND_COLORS.green;
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={variant === 'tile' ? '0 0 1024 1024' : '140 121 744 744'}
        fill="none"
      >
        {variant === 'tile' && (
          <Rect width={1024} height={1024} rx={230} fill={BRAND_COLORS.green} />
        )}
        <Path
          d="M372 400c0-110 50-172 140-172s140 62 140 172"
          stroke={BRAND_COLORS.gold}
          strokeWidth={52}
        />
        <Rect
          x={140}
          y={384}
          width={744}
          height={400}
          rx={140}
          fill={bagColor}
        />
        <Path
          d="M428 484v200M596 484v200M428 584h168"
          stroke={stitchColor}
          strokeWidth={60}
          strokeLinecap="round"
        />
        <Path
          d="M276 428v312M748 428v312"
          stroke={stitchColor}
          strokeWidth={18}
          strokeLinecap="round"
          strokeDasharray="48 40"
        />
      </Svg>
    </View>
  );
}
