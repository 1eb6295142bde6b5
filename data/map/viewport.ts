import type { GridPoint } from './tileGrid';
import { convertToGridPoint, UNITS_PER_DEGREE } from './tileGrid';

const METERS_PER_UNIT = 111_195 / UNITS_PER_DEGREE;

/** Meridians converge at the poles, so the horizontal scale is capped here. */
const MAX_SCALE_LATITUDE = 80;

/** The position is below the center, so that the whole pin looks centered. */
const ANCHOR_OFFSET_Y = 10;

export interface MapFrame {
  lat: number;
  lng: number;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A local equirectangular projection from grid coordinates to pixels. */
export interface Viewport {
  width: number;
  height: number;
  metersPerPixel: number;
  /** The pixel position of the frame's `lat` and `lng`. */
  anchor: Point;
  /** The grid coordinates of the top left pixel. */
  origin: Point;
  /** Pixels per grid unit. */
  scale: Point;
}

export function createViewport(
  { lat, lng, width, height }: MapFrame,
  metersPerPixel: number,
): Viewport {
  const scaleLatitude = Math.min(Math.abs(lat), MAX_SCALE_LATITUDE);
  const scaleY = METERS_PER_UNIT / metersPerPixel;
  const scaleX = scaleY * Math.cos((scaleLatitude * Math.PI) / 180);
  const anchor = { x: width / 2, y: height / 2 + ANCHOR_OFFSET_Y };
  const [gridX, gridY] = convertToGridPoint(lat, lng);
  return {
    width,
    height,
    metersPerPixel,
    anchor,
    origin: { x: gridX - anchor.x / scaleX, y: gridY - anchor.y / scaleY },
    scale: { x: scaleX, y: scaleY },
  };
}

export function projectPoint(
  { origin, scale }: Viewport,
  [x, y]: GridPoint,
): Point {
  return { x: (x - origin.x) * scale.x, y: (y - origin.y) * scale.y };
}
