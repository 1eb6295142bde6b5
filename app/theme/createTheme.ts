import type { Palette } from '@data/design/palette';
import { PALETTES } from '@data/design/palette';
import type {
  Colors,
  ColorScheme,
  Radii,
  TypeStyle,
  TypeVariant,
} from '@data/design/tokens';
import {
  ANDROID_LARGE_TITLE,
  COLORS,
  RADII,
  TYPE_STYLES,
} from '@data/design/tokens';

export interface ThemeOptions {
  platform: 'ios' | 'android';
  colorScheme: ColorScheme;
  /** The scale that the system applies to text by itself. */
  systemFontScale: number;
  /** A further scale, which the theme applies to its font sizes. */
  extraFontScale: number;
}

export interface Theme {
  platform: 'ios' | 'android';
  isAndroid: boolean;
  colorScheme: ColorScheme;
  colors: Colors;
  palette: Palette;
  radii: Radii;
  typography: Record<TypeVariant, TypeStyle>;
  /** The total scale of text. */
  fontScale: number;
  /** Whether text is so large that side-by-side content must stack. */
  isLargeText: boolean;
  minTouchSize: number;
}

const LARGE_TEXT_SCALE = 1.4;

/** Titles, badges and tab labels stop growing early, so that a word fits a narrow phone. */
export const MAX_FONT_SCALES: Partial<Record<TypeVariant, number>> = {
  largeTitle: 1.2,
  title: 1.4,
  section: 1.6,
  navigation: 1.3,
  badge: 1.5,
  tab: 1.2,
};

function createTypography({
  platform,
  extraFontScale,
}: ThemeOptions): Theme['typography'] {
  const typography: Theme['typography'] = { ...TYPE_STYLES };
  if (platform === 'android') {
    typography.largeTitle = ANDROID_LARGE_TITLE;
  }
  for (const variant of Object.keys(typography) as TypeVariant[]) {
    const scale = Math.min(
      extraFontScale,
      MAX_FONT_SCALES[variant] ?? Infinity,
    );
    const { fontSize, lineHeight, fontWeight } = typography[variant];
    typography[variant] = {
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      fontWeight,
    };
  }
  return typography;
}

export function createTheme(options: ThemeOptions): Theme {
  const { platform, colorScheme } = options;
  const fontScale = options.systemFontScale * options.extraFontScale;
  return {
    platform,
    isAndroid: platform === 'android',
    colorScheme,
    colors: COLORS[colorScheme],
    palette: PALETTES[colorScheme],
    radii: RADII[platform],
    typography: createTypography(options),
    fontScale,
    isLargeText: fontScale >= LARGE_TEXT_SCALE,
    minTouchSize: platform === 'android' ? 48 : 44,
  };
}
