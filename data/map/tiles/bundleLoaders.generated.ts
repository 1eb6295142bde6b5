// Written by scripts/buildMapTiles.ts. Do not edit.
// Data: Natural Earth (public domain) and GeoNames (CC BY 4.0, geonames.org).
import type { TileBundle } from '../tileGrid';

export const BUNDLE_LOADERS: (() => Promise<{ default: TileBundle }>)[] = [
  () => import('./bundle0.generated.json'),
  () => import('./bundle1.generated.json'),
  () => import('./bundle2.generated.json'),
  () => import('./bundle3.generated.json'),
  () => import('./bundle4.generated.json'),
  () => import('./bundle5.generated.json'),
  () => import('./bundle6.generated.json'),
  () => import('./bundle7.generated.json'),
  () => import('./bundle8.generated.json'),
  () => import('./bundle9.generated.json'),
  () => import('./bundle10.generated.json'),
  () => import('./bundle11.generated.json'),
];
