import type { GeoPoint } from '@data/records/thing';

function formatDegrees(degrees: number): string {
  return degrees.toFixed(4).replace('-', '−');
}

/** Formats as "47.6600, −122.3300 · ±8 m". */
export function formatPosition({ lat, lng, accuracyM }: GeoPoint): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)} · ±${Math.ceil(accuracyM)}\u00a0m`;
}
