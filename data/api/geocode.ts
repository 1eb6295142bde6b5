import axios from 'axios';

import type { GeoPoint } from '@data/records/thing';

import type { ApiSchemas } from './types';

const TIMEOUT_MS = 10_000;

/**
 * Returns the address near a position, or null on any failure. The request has no
 * token, and its coordinates are rounded to about a kilometre.
 */
export async function findAddress(
  apiUrl: string,
  { lat, lng }: Pick<GeoPoint, 'lat' | 'lng'>,
): Promise<string | null> {
  try {
    const response = await axios.get<ApiSchemas['GeocodeResponse']>(
      `${apiUrl}/geocode`,
      {
        params: { lat: lat.toFixed(2), lng: lng.toFixed(2) },
        timeout: TIMEOUT_MS,
      },
    );
    return response.data.address ?? null;
  } catch {
    return null;
  }
}
