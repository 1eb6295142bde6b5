import type { GridPoint, Tile } from './tileGrid';
import {
  COLUMN_COUNT,
  COLUMNS_PER_BUNDLE,
  getTileKey,
  ROW_COUNT,
  TILE_SIZE,
} from './tileGrid';
import { BUNDLE_LOADERS } from './tiles/bundleLoaders.generated';
import type { Viewport } from './viewport';

export interface PositionedTile {
  tile: Tile;
  /** The top left corner. It is outside the grid across the antimeridian. */
  corner: GridPoint;
}

async function loadTile(column: number, row: number): Promise<Tile> {
  const wrappedColumn = (column + COLUMN_COUNT) % COLUMN_COUNT;
  // Past a pole the polar row repeats: sea in the north, ice in the south.
  const clampedRow = Math.min(Math.max(row, 0), ROW_COUNT - 1);
  const loadBundle =
    BUNDLE_LOADERS[Math.floor(wrappedColumn / COLUMNS_PER_BUNDLE)];
  const bundle = await loadBundle?.();
  const json = bundle?.default[getTileKey(wrappedColumn, clampedRow)];
  return json === undefined ? {} : (JSON.parse(json) as Tile);
}

function listTileIndexes(start: number, length: number): number[] {
  const firstIndex = Math.floor(start / TILE_SIZE);
  const count = Math.floor((start + length) / TILE_SIZE) - firstIndex + 1;
  return Array.from({ length: count }, (_, offset) => firstIndex + offset);
}

/** Loads and decodes only the tiles that intersect `viewport`. */
export function loadTiles(viewport: Viewport): Promise<PositionedTile[]> {
  const { origin, scale, width, height } = viewport;
  const rows = listTileIndexes(origin.y, height / scale.y);
  return Promise.all(
    listTileIndexes(origin.x, width / scale.x).flatMap(column =>
      rows.map(async (row): Promise<PositionedTile> => {
        const tile = await loadTile(column, row);
        return { tile, corner: [column * TILE_SIZE, row * TILE_SIZE] };
      }),
    ),
  );
}
