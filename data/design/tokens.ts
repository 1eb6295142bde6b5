export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F3F2EE',
  surface: '#FFFFFF',
  /** A surface on top of `fill`, such as the selected segment. */
  surfaceRaised: '#FFFFFF',
  fill: '#E7E6E0',
  separator: '#E2E1DB',
  connector: '#C3C6C0',
  outline: '#7F847F',
  text: '#171C1A',
  textSecondary: '#5C635F',
  accent: '#14604F',
  /** The second series of a meter. Not for text. */
  accentMuted: '#4E9C85',
  onAccent: '#FFFFFF',
  accentSoft: '#DCEBE4',
  danger: '#B3301F',
  dangerSoft: '#FBE7E2',
  warning: '#7D5200',
  warningSoft: '#FAEDCF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#0F1211',
    surface: '#1C201E',
    surfaceRaised: '#474E4A',
    fill: '#2B302D',
    separator: '#303532',
    connector: '#7C847F',
    outline: '#7C847F',
    text: '#F2F3F0',
    textSecondary: '#A5ADA8',
    accent: '#7FD1B7',
    accentMuted: '#3F8A74',
    onAccent: '#06281F',
    accentSoft: '#1A3930',
    danger: '#FF9C8C',
    dangerSoft: '#3F1F1A',
    warning: '#EFC36E',
    warningSoft: '#382C12',
  },
};

/** The logomark's colours, the same in both schemes. */
export const BRAND_COLORS = {
  green: '#14604F',
  cream: '#F6F1E4',
  gold: '#E2B15C',
} as const;

/** Colours behind and on top of photos and the camera, the same in both schemes. */
export const MEDIA_COLORS = {
  background: '#000000',
  foreground: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  /** The screen gutter. */
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

const IOS_RADII = {
  thumbnail: 10,
  field: 12,
  group: 16,
  button: 16,
  card: 18,
  sheet: 24,
  chip: 999,
  fab: 999,
};

export type Radii = typeof IOS_RADII;

export const RADII: Record<'ios' | 'android', Radii> = {
  ios: IOS_RADII,
  android: { ...IOS_RADII, field: 4, button: 999, card: 12, chip: 8, fab: 16 },
};

export type FontWeight = '400' | '500' | '600' | '700';

export interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  fontWeight: FontWeight;
}

export const TYPE_STYLES = {
  largeTitle: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  navigation: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  cardName: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  subtitle: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  chip: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE_STYLES;

export const ANDROID_LARGE_TITLE: TypeStyle = {
  fontSize: 28,
  lineHeight: 36,
  fontWeight: '400',
};

export const DURATIONS_MS = {
  press: 100,
  fade: 200,
  tree: 220,
  pulse: 1600,
} as const;
