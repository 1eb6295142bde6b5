import sumBy from 'lodash/sumBy';

import { MM_PER_POINT } from './paper';

const LINE_HEIGHT = 1.3;
const NARROW_CHARACTER = /[a-ln-vx-z\d\s.,:'·›-]/;
const NARROW_WIDTH_EM = 0.62;
const WIDE_WIDTH_EM = 1.05;

/** Estimates generously, because the fonts are the device's and nothing measures them. */
export function estimateTextHeightMm(
  text: string,
  fontSizePt: number,
  widthMm: number,
): number {
  const fontSizeMm = fontSizePt * MM_PER_POINT;
  const widthEm = sumBy([...text], character =>
    NARROW_CHARACTER.test(character) ? NARROW_WIDTH_EM : WIDE_WIDTH_EM,
  );
  return Math.ceil((widthEm * fontSizeMm) / widthMm) * fontSizeMm * LINE_HEIGHT;
}

/** Shortens a path from its beginning, so that the innermost name stays. */
export function truncatePath(path: string, maxLength: number): string {
  const characters = [...path];
  return characters.length > maxLength
    ? `…${characters.slice(1 - maxLength).join('')}`
    : path;
}
