/**
 * The tile grid is equirectangular. Grid coordinates are integers that start
 * at 180° W, 90° N and grow to the east and south.
 */
export const UNITS_PER_DEGREE = 400;
export const TILE_SIZE = 5 * UNITS_PER_DEGREE;
export const COLUMN_COUNT = 72;
export const ROW_COUNT = 36;

/** Tiles are stored in bundles of adjacent columns, which load separately. */
export const COLUMNS_PER_BUNDLE = 6;

export type GridPoint = [x: number, y: number];

/** `rank` is the rounded decimal logarithm of the population, times 10. */
export type Town = [name: string, x: number, y: number, rank: number];

export type LayerName = 'land' | 'lakes' | 'rivers' | 'regions' | 'borders';

/** Layers are SVG path data. Coordinates are relative to the tile's corner. */
export type Tile = Partial<Record<LayerName, string>> & { towns?: Town[] };

/** Maps a tile key to a `Tile` as JSON text. Tiles of open sea are omitted. */
export type TileBundle = Partial<Record<string, string>>;

export function getTileKey(column: number, row: number): string {
  return `${column}/${row}`;
}

export function convertToGridPoint(lat: number, lng: number): GridPoint {
  return [(lng + 180) * UNITS_PER_DEGREE, (90 - lat) * UNITS_PER_DEGREE];
}
