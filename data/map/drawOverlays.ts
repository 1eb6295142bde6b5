import escapeHtml from 'escape-html';

import type { Box, Label } from './layoutLabels';
import { LABEL_FONT_SIZE } from './layoutLabels';
import type { MapColors } from './mapColors';
import type { Viewport } from './viewport';

/** The pin's tip is at the origin. */
const PIN_PATH =
  'M0 0C-5-6-10.5-13-10.5-19.5a10.5 10.5 0 0 1 21 0C10.5-13 5-6 0 0z';
const PIN_HALF_WIDTH = 10.5;
const PIN_HEIGHT = 30;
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
    `<path d="${PIN_PATH}"/>`,
    `<circle cy="${PIN_HALF_WIDTH - PIN_HEIGHT}" r="3.8" fill="${colors.pinCenter}"/>`,
    '</g>',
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
