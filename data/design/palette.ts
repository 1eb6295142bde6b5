import type { ThingColor } from '@data/records/thing';

import type { ColorScheme } from './tokens';

export type Palette = Record<ThingColor, { glyph: string; tile: string }>;

/** The colours of a Thing's icon and of the tile behind it. */
export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    green: { glyph: '#44682A', tile: '#E1EBD3' },
    teal: { glyph: '#16676C', tile: '#D5EBEA' },
    blue: { glyph: '#2B5C9E', tile: '#DBE6F5' },
    purple: { glyph: '#74489A', tile: '#E9E0F2' },
    orange: { glyph: '#A0452A', tile: '#F6E0D6' },
    yellow: { glyph: '#7F5B08', tile: '#F5E8C4' },
    gray: { glyph: '#505C66', tile: '#E2E6E9' },
  },
  dark: {
    green: { glyph: '#B1D38F', tile: '#28341E' },
    teal: { glyph: '#83D3D4', tile: '#183536' },
    blue: { glyph: '#9FC2F4', tile: '#1D2D44' },
    purple: { glyph: '#CDB0EC', tile: '#32263F' },
    orange: { glyph: '#F2AC92', tile: '#40271E' },
    yellow: { glyph: '#E8C670', tile: '#392F15' },
    gray: { glyph: '#B7C2CB', tile: '#2A3136' },
  },
};
