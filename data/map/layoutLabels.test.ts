import { getPinBox } from './drawOverlays';
import { layoutLabels } from './layoutLabels';
import type { Town } from './tileGrid';
import { convertToGridPoint } from './tileGrid';
import { createViewport } from './viewport';

const viewport = createViewport(
  { lat: 0, lng: 0, width: 358, height: 104 },
  500,
);

/** Lays out `towns`, whose coordinates are relative to the pin. */
function layOutTowns(towns: Town[]) {
  const tiles = [{ tile: { towns }, corner: convertToGridPoint(0, 0) }];
  return layoutLabels(tiles, viewport, getPinBox(viewport), []);
}

describe('layoutLabels', () => {
  test('keeps the larger of two towns whose labels would collide', () => {
    const labels = layOutTowns([
      ['Small', 100, 2, 30],
      ['Large', 104, 0, 50],
    ]);

    expect(labels.map(label => label.name)).toEqual(['Large']);
  });

  test.each([
    ['the pin', -50],
    ['the right edge', 290],
  ])('moves a label to the left of its dot to avoid %s', (_, x) => {
    const [label] = layOutTowns([['Springfield', x, 0, 50]]);

    expect(label?.textAnchor).toBe('end');
  });

  test('omits a town outside the viewport', () => {
    expect(layOutTowns([['Distant', 0, 500, 50]])).toEqual([]);
  });
});
