import { mdiMapMarker } from '@mdi/js';
import escapeHtml from 'escape-html';

import type { Box, Label } from './layoutLabels';
import { LABEL_FONT_SIZE } from './layoutLabels';
import type { MapColors } from './mapColors';
import type { Viewport } from './viewport';

/** The marker glyph is drawn in a square of 24, with its tip at (12, 22). */
const PIN_SCALE = 1.5;
const PIN_HALF_WIDTH = 7 * PIN_SCALE;
const PIN_HEIGHT = 20 * PIN_SCALE;
const MIN_HALO_RADIUS = 11;

const SCALE_BAR_LENGTH = 40;
const SCALE_BAR_INSET = 14;

export function getPinBox({ anchor }: Viewport): Box {
  return {
    left: anchor.x - PIN_HALF_WIDTH,
    right: anchor.x + PIN_HALF_WIDTH,
    top: anchor.y - PIN_HEIGHT,
    bottom: anchor.y + MIN_HALO_RADIUS / 2,
  };
}

/** Draws the pin on a halo that is at least as large as `accuracyM`. */
export function drawPin(
  { anchor, metersPerPixel }: Viewport,
  accuracyM: number,
  colors: MapColors,
): string {
  const haloRadius = Math.max(MIN_HALO_RADIUS, accuracyM / metersPerPixel);
  return [
    `<g transform="translate(${anchor.x} ${anchor.y})" fill="${colors.pin}">`,
    `<circle r="${haloRadius}" opacity="0.18"/>`,
    `<g transform="scale(${PIN_SCALE}) translate(-12 -22)">`,
    `<circle cx="12" cy="9" r="4" fill="${colors.pinCenter}"/>`,
    `<path d="${mdiMapMarker}"/>`,
    '</g></g>',
  ].join('');
}

export function drawLabels(labels: Label[], colors: MapColors): string {
  const elements = labels.map(
    ({ name, dot, hasDot, textX, textAnchor }) =>
      (hasDot ? `<circle cx="${dot.x}" cy="${dot.y}" r="1.8"/>` : '') +
      `<text x="${textX}" y="${dot.y}" dy="0.35em" text-anchor="${textAnchor}">${escapeHtml(name)}</text>`,
  );
  return `<g font-size="${LABEL_FONT_SIZE}" fill="${colors.label}" stroke="${colors.land}" stroke-opacity="0.7" stroke-width="2" stroke-linejoin="round" paint-order="stroke">${elements.join('')}</g>`;
}

export function getScaleBarBox({ height }: Viewport): Box {
  return {
    left: 0,
    right: SCALE_BAR_INSET + SCALE_BAR_LENGTH + 48,
    top: height - SCALE_BAR_INSET - 10,
    bottom: height,
  };
}

export function drawScaleBar(
  { height, metersPerPixel }: Viewport,
  colors: MapColors,
): string {
  const kilometers = (SCALE_BAR_LENGTH * metersPerPixel) / 1000;
  return [
    `<g transform="translate(${SCALE_BAR_INSET} ${height - SCALE_BAR_INSET})">`,
    `<path d="M0 0v3h${SCALE_BAR_LENGTH}v-3" fill="none" stroke="${colors.label}"/>`,
    `<text x="${SCALE_BAR_LENGTH + 5}" y="4" font-size="10" fill="${colors.label}">${kilometers} km</text>`,
    '</g>',
  ].join('');
}
