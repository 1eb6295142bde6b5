import { PALETTES } from './palette';
import { type ColorName, COLORS } from './tokens';

const AA_CONTRAST = 4.5;

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'surfaceRaised'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'fill'],
  ['accent', 'background'],
  ['accent', 'accentSoft'],
  ['onAccent', 'accent'],
  ['danger', 'background'],
  ['danger', 'dangerSoft'],
  ['warning', 'warningSoft'],
];

/** WCAG 2's relative luminance of a #RRGGBB colour. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(...colors: [string, string]) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(['light', 'dark'] as const)('the %s scheme', scheme => {
  test.each(TEXT_PAIRS)(
    '%s on %s has AA contrast',
    (foreground, background) => {
      const colors = COLORS[scheme];
      expect(
        getContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(AA_CONTRAST);
    },
  );

  test.each(Object.entries(PALETTES[scheme]))(
    'the %s icon has AA contrast',
    (_, { glyph, tile }) => {
      expect(getContrast(glyph, tile)).toBeGreaterThanOrEqual(AA_CONTRAST);
    },
  );
});
