import {
  drawLabels,
  drawPin,
  drawScaleBar,
  getPinBox,
  getScaleBarBox,
} from './drawOverlays';
import { drawTerrain } from './drawTerrain';
import type { Label } from './layoutLabels';
import { layoutLabels } from './layoutLabels';
import type { PositionedTile } from './loadTiles';
import { loadTiles } from './loadTiles';
import { MAP_COLORS } from './mapColors';
import type { MapFrame, Viewport } from './viewport';
import { createViewport } from './viewport';

const DEFAULT_METERS_PER_PIXEL = 500;

/** The scales to fall back to, in order, while no town is in view. */
const REMOTE_METERS_PER_PIXEL = [1250, 5000];

const FONT_FAMILY = '-apple-system, Roboto, Inter, system-ui, sans-serif';

export interface MapOptions extends MapFrame {
  accuracyM: number;
  colorScheme: 'light' | 'dark';
}

interface Scene {
  viewport: Viewport;
  tiles: PositionedTile[];
  labels: Label[];
  hasScaleBar: boolean;
}

async function loadScene(
  frame: MapFrame,
  metersPerPixel: number,
): Promise<Scene> {
  const viewport = createViewport(frame, metersPerPixel);
  const tiles = await loadTiles(viewport);
  const hasScaleBar = metersPerPixel !== DEFAULT_METERS_PER_PIXEL;
  const labels = layoutLabels(
    tiles,
    viewport,
    getPinBox(viewport),
    hasScaleBar ? [getScaleBarBox(viewport)] : [],
  );
  return { viewport, tiles, labels, hasScaleBar };
}

async function selectScene(frame: MapFrame): Promise<Scene> {
  let scene = await loadScene(frame, DEFAULT_METERS_PER_PIXEL);
  for (const metersPerPixel of REMOTE_METERS_PER_PIXEL) {
    if (scene.labels.length === 0) {
      scene = await loadScene(frame, metersPerPixel);
    }
  }
  return scene;
}

/** Returns a self-contained SVG image: no script, style sheet or link. */
export async function renderMapSvg(options: MapOptions): Promise<string> {
  const { width, height, accuracyM, colorScheme } = options;
  const colors = MAP_COLORS[colorScheme];
  const { viewport, tiles, labels, hasScaleBar } = await selectScene(options);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMidYMid slice" font-family="${FONT_FAMILY}">`,
    drawTerrain(tiles, viewport, colors),
    drawLabels(labels, colors),
    hasScaleBar ? drawScaleBar(viewport, colors) : '',
    drawPin(viewport, accuracyM, colors),
    '</svg>',
  ].join('');
}
