import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { drawLabels } from './drawOverlays';
import { MAP_COLORS } from './mapColors';
import type { MapOptions } from './renderMapSvg';
import { renderMapSvg } from './renderMapSvg';

const SEATTLE: MapOptions = {
  lat: 47.66,
  lng: -122.33,
  accuracyM: 8,
  colorScheme: 'light',
  width: 358,
  height: 104,
};

/** Returns the color just below the pin's halo. */
async function getGroundColor(options: MapOptions): Promise<string> {
  const pixel = await sharp(Buffer.from(await renderMapSvg(options)))
    .extract({ left: 179, top: 76, width: 1, height: 1 })
    .removeAlpha()
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
}

describe('renderMapSvg', () => {
  test.each([
    ['Denver', 39.74, -104.99, 'land'],
    ['Lake Michigan', 43.5, -87, 'water'],
    ['the Caspian Sea', 42, 51, 'water'],
    ['the open Pacific', -30, -140, 'water'],
    ['Chukotka, west of the antimeridian', 67.5, 179.5, 'land'],
    ['Chukotka, east of the antimeridian', 67.5, -179.5, 'land'],
    ['the North Pole', 90, 0, 'water'],
    ['the South Pole', -90, 2, 'land'],
  ] as const)('draws the ground of %s', async (_, lat, lng, ground) => {
    const color = await getGroundColor({ ...SEATTLE, lat, lng });

    expect(color).toBe(MAP_COLORS.light[ground]);
  });

  test('uses the dark colors in the dark color scheme', async () => {
    const options = { ...SEATTLE, lat: -30, lng: -140 };

    const color = await getGroundColor({ ...options, colorScheme: 'dark' });

    expect(color).toBe(MAP_COLORS.dark.water);
  });

  test('names the town at the pin', async () => {
    expect(await renderMapSvg(SEATTLE)).toContain('>Seattle</text>');
  });

  test('names a town on the other side of the antimeridian', async () => {
    const svg = await renderMapSvg({ ...SEATTLE, lat: -16.8, lng: -179.98 });

    expect(svg).toContain('>Labasa</text>');
  });

  test('zooms out to a town, with a scale bar, at a remote position', async () => {
    const svg = await renderMapSvg({ ...SEATTLE, lat: -22.5, lng: 128 });

    expect(svg).toMatch(/>Alice Springs<.*>200 km</);
  });

  test('draws a large accuracy radius to scale', async () => {
    const svg = await renderMapSvg({ ...SEATTLE, accuracyM: 10_000 });

    expect(svg).toContain('<circle r="20"');
  });

  test('contains no script, style or external reference', async () => {
    const svg = await renderMapSvg(SEATTLE);

    expect(svg).not.toMatch(/<script|style|href|url\((?!#)/);
  });
});

test('escapes a label', () => {
  const markup = drawLabels(
    [
      {
        name: '<b>R&D',
        dot: { x: 0, y: 0 },
        hasDot: true,
        textX: 0,
        textAnchor: 'start',
        box: { left: 0, top: 0, right: 0, bottom: 0 },
      },
    ],
    MAP_COLORS.light,
  );

  expect(markup).toContain('>&lt;b&gt;R&amp;D</text>');
});

test('bundles at most 5 MB of tiles', () => {
  const directory = path.join(__dirname, 'tiles');

  const byteCount = readdirSync(directory)
    .map(fileName => statSync(path.join(directory, fileName)).size)
    .reduce((sum, size) => sum + size);

  expect(byteCount).toBeLessThanOrEqual(5_000_000);
});
