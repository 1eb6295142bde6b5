import type { BoundingBox } from 'lineclip';
import { clipPolygon, clipPolyline } from 'lineclip';

import type { GridPoint, Tile, Town } from '@data/map/tileGrid';
import { ROW_COUNT, TILE_SIZE } from '@data/map/tileGrid';

import type { Layer } from './readLayers';

/** How far areas extend past their tile, so that no seam shows. */
const AREA_OVERLAP = 100;

function clipLayer(layer: Layer, box: BoundingBox): Layer {
  const [left, top, right, bottom] = box;
  const areaBox: BoundingBox = [
    left - AREA_OVERLAP,
    top - AREA_OVERLAP,
    right + AREA_OVERLAP,
    bottom + AREA_OVERLAP,
  ];
  const paths = layer.paths.flatMap(path =>
    layer.isArea ? [clipPolygon(path, areaBox)] : clipPolyline(path, box),
  );
  return { ...layer, paths: paths.filter(path => path.length > 1) };
}

/** Encodes `path` as compact SVG path data, relative to `corner`. */
function encodePath(path: GridPoint[], corner: GridPoint): string {
  let [previousX, previousY] = corner;
  const [start, ...steps] = path.flatMap((point, index) => {
    const deltaX = Math.round(point[0]) - previousX;
    const deltaY = Math.round(point[1]) - previousY;
    previousX += deltaX;
    previousY += deltaY;
    const isRepeated = index > 0 && deltaX === 0 && deltaY === 0;
    return isRepeated ? [] : [`${deltaX} ${deltaY}`];
  });
  return steps.length === 0
    ? ''
    : `M${start}l${steps.join(' ')}`.replaceAll(' -', '-');
}

function cutTile(layers: Layer[], towns: Town[], corner: GridPoint): Tile {
  const [left, top] = corner;
  const tile: Tile = {};
  for (const layer of layers) {
    const pathData = clipLayer(layer, [
      left,
      top,
      left + TILE_SIZE,
      top + TILE_SIZE,
    ])
      .paths.map(path => encodePath(path, corner))
      .filter(Boolean)
      .map(data => (layer.isArea ? `${data}z` : data))
      .join('');
    if (pathData) {
      tile[layer.name] = pathData;
    }
  }
  const tileTowns = towns
    .map(([name, x, y, rank]): Town => [name, x - left, y - top, rank])
    .filter(([, x, y]) => Math.min(x, y) >= 0 && Math.max(x, y) < TILE_SIZE);
  return tileTowns.length > 0 ? { ...tile, towns: tileTowns } : tile;
}

/** Returns the tiles of `column`, from north to south. */
export function cutColumn(
  layers: Layer[],
  towns: Town[],
  column: number,
): Tile[] {
  const left = column * TILE_SIZE;
  const columnLayers = layers.map(layer =>
    clipLayer(layer, [left, 0, left + TILE_SIZE, ROW_COUNT * TILE_SIZE]),
  );
  const columnTowns = towns.filter(
    ([, x]) => Math.floor(x / TILE_SIZE) === column,
  );
  return Array.from({ length: ROW_COUNT }, (_, row) =>
    cutTile(columnLayers, columnTowns, [left, row * TILE_SIZE]),
  );
}
