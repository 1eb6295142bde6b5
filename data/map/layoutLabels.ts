import type { PositionedTile } from './loadTiles';
import type { Point, Viewport } from './viewport';
import { projectPoint } from './viewport';

export const LABEL_FONT_SIZE = 11;

/** A generous mean glyph width, because text cannot be measured here. */
const GLYPH_WIDTH = LABEL_FONT_SIZE * 0.6;
const LABEL_HEIGHT = 14;
const DOT_RADIUS = 2;
const TEXT_OFFSET = 5;
const EDGE_MARGIN = 8;
const LABEL_GAP = 8;
const AREA_PER_LABEL = 8000;
const PIN_TOWN_RADIUS_M = 7000;

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Label {
  name: string;
  dot: Point;
  hasDot: boolean;
  textX: number;
  textAnchor: 'start' | 'end';
  box: Box;
}

function areBoxesClose(first: Box, second: Box, gap: number): boolean {
  return (
    first.left < second.right + gap &&
    second.left < first.right + gap &&
    first.top < second.bottom + gap &&
    second.top < first.bottom + gap
  );
}

function isBoxVisible(box: Box, { width, height }: Viewport): boolean {
  return (
    box.left >= EDGE_MARGIN &&
    box.top >= EDGE_MARGIN &&
    box.right <= width - EDGE_MARGIN &&
    box.bottom <= height - EDGE_MARGIN
  );
}

/** Returns the label to the right of `dot`, then the one to its left. */
function listCandidates(name: string, dot: Point): Label[] {
  const extent = TEXT_OFFSET + name.length * GLYPH_WIDTH;
  const top = dot.y - LABEL_HEIGHT / 2;
  const bottom = top + LABEL_HEIGHT;
  return [
    {
      name,
      dot,
      hasDot: true,
      textX: dot.x + TEXT_OFFSET,
      textAnchor: 'start',
      box: { left: dot.x - DOT_RADIUS, right: dot.x + extent, top, bottom },
    },
    {
      name,
      dot,
      hasDot: true,
      textX: dot.x - TEXT_OFFSET,
      textAnchor: 'end',
      box: { left: dot.x - extent, right: dot.x + DOT_RADIUS, top, bottom },
    },
  ];
}

/** A town whose dot the pin would cover is named beside the pin instead. */
function createPinLabel(name: string, y: number, pinBox: Box): Label {
  const textX = pinBox.right + TEXT_OFFSET;
  return {
    name,
    dot: { x: pinBox.right, y },
    hasDot: false,
    textX,
    textAnchor: 'start',
    box: {
      left: textX,
      right: textX + name.length * GLYPH_WIDTH,
      top: y - LABEL_HEIGHT / 2,
      bottom: y + LABEL_HEIGHT / 2,
    },
  };
}

/** Labels the largest towns that fit, clear of each other, the pin and `obstacles`. */
export function layoutLabels(
  tiles: PositionedTile[],
  viewport: Viewport,
  pinBox: Box,
  obstacles: Box[],
): Label[] {
  const towns = tiles
    .flatMap(({ tile, corner }) =>
      (tile.towns ?? []).map(([name, x, y, rank]) => ({
        name,
        rank,
        dot: projectPoint(viewport, [corner[0] + x, corner[1] + y]),
      })),
    )
    .sort((first, second) => second.rank - first.rank);
  const { anchor, width, height } = viewport;
  const maxLabelCount = (width * height) / AREA_PER_LABEL;
  const labels: Label[] = [];
  for (const { name, dot } of towns) {
    if (labels.length + 1 > maxLabelCount) {
      break;
    }
    const isAtPin =
      Math.hypot(dot.x - anchor.x, dot.y - anchor.y) <
      PIN_TOWN_RADIUS_M / viewport.metersPerPixel;
    const candidates = isAtPin
      ? [createPinLabel(name, anchor.y, pinBox)]
      : listCandidates(name, dot);
    const label = candidates.find(
      ({ box }) =>
        isBoxVisible(box, viewport) &&
        ![pinBox, ...obstacles].some(obstacle =>
          areBoxesClose(box, obstacle, 0),
        ) &&
        !labels.some(other => areBoxesClose(box, other.box, LABEL_GAP)),
    );
    if (label) {
      labels.push(label);
    }
  }
  return labels;
}
