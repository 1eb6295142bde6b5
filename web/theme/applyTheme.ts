import kebabCase from 'lodash/kebabCase';

import { PALETTES } from '@data/design/palette';
import {
  COLORS,
  type ColorScheme,
  DURATIONS_MS,
  MEDIA_COLORS,
  RADII,
} from '@data/design/tokens';

function formatProperties(
  prefix: string,
  values: Record<string, string | number>,
  unit = '',
): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}-${kebabCase(name)}: ${value}${unit};`)
    .join('');
}

function formatColors(scheme: ColorScheme): string {
  const palette = Object.entries(PALETTES[scheme]).map(([name, colors]) =>
    formatProperties(name, colors),
  );
  return formatProperties('color', COLORS[scheme]) + palette.join('');
}

/** Publishes the design tokens as custom properties, such as `--color-text-secondary`. */
export function applyTheme(): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    :root {
      ${formatColors('light')}
      ${formatProperties('media', MEDIA_COLORS)}
      ${formatProperties('radius', RADII.ios, 'px')}
      ${formatProperties('duration', DURATIONS_MS, 'ms')}
    }
    @media (prefers-color-scheme: dark) {
      :root { ${formatColors('dark')} }
    }`);
  document.adoptedStyleSheets = [sheet];
}
