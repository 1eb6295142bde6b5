import type { PositionedTile } from './loadTiles';
import type { MapColors } from './mapColors';
import type { LayerName } from './tileGrid';
import { TILE_SIZE } from './tileGrid';
import type { Viewport } from './viewport';
import { projectPoint } from './viewport';

/** Returns the SVG elements of the sea, land, inland water and borders. */
export function drawTerrain(
  tiles: PositionedTile[],
  viewport: Viewport,
  colors: MapColors,
): string {
  const { scale, width, height } = viewport;

  function drawLayer(
    layerName: LayerName,
    attributes: string,
    pathAttributes = '',
  ): string {
    const paths = tiles.map(({ tile, corner }) => {
      const pathData = tile[layerName];
      const { x, y } = projectPoint(viewport, corner);
      return pathData === undefined
        ? ''
        : `<path transform="matrix(${scale.x} 0 0 ${scale.y} ${x} ${y})" vector-effect="non-scaling-stroke" ${pathAttributes} d="${pathData}"/>`;
    });
    return `<g ${attributes}>${paths.join('')}</g>`;
  }

  // Areas extend past their tile, so that fills show no seam. Outlines are
  // clipped to the tile, which hides the edges along which an area was cut.
  function drawArea(layerName: LayerName, fill: string): string {
    return (
      drawLayer(
        layerName,
        `stroke="${colors.coast}" stroke-width="1.4"`,
        'clip-path="url(#tile)"',
      ) + drawLayer(layerName, `fill="${fill}"`)
    );
  }

  return [
    `<clipPath id="tile"><rect width="${TILE_SIZE}" height="${TILE_SIZE}"/></clipPath>`,
    `<rect width="${width}" height="${height}" fill="${colors.water}"/>`,
    '<g fill="none" fill-rule="evenodd" stroke-linejoin="round">',
    drawArea('land', colors.land),
    drawLayer('rivers', `stroke="${colors.coast}" stroke-width="1.2"`),
    drawArea('lakes', colors.water),
    drawLayer(
      'regions',
      `stroke="${colors.border}" stroke-width="0.7" stroke-dasharray="2 3"`,
    ),
    drawLayer('borders', `stroke="${colors.border}" stroke-dasharray="5 2"`),
    '</g>',
  ].join('');
}
