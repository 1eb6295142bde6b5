import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@app/services/useServices';
import { findAddress } from '@data/api/geocode';
import type { GeoPoint } from '@data/records/thing';

type CaptureStatus = 'idle' | 'locating' | 'denied' | 'failed';

interface PositionCapture {
  status: CaptureStatus;
  capturePosition(): Promise<void>;
  clearPosition(): void;
}

/** Takes one fix on request. `onChange` gets it at once, and again with its address. */
export function usePositionCapture(
  onChange: (geoPoint: GeoPoint | null) => void,
): PositionCapture {
  const { geolocation, config } = useServices();
  const [status, setStatus] = useState<CaptureStatus>('idle');
  const latestGeoPoint = useRef<GeoPoint | null>(null);

  function setGeoPoint(geoPoint: GeoPoint | null): void {
    latestGeoPoint.current = geoPoint;
    setStatus('idle');
    onChange(geoPoint);
  }

  async function capturePosition(): Promise<void> {
    setStatus('locating');
    const result = await geolocation
      .getCurrentPosition()
      .catch(() => ({ status: 'failed' }) as const);
    if (result.status !== 'success') {
      setStatus(result.status);
      return;
    }
    const { lat, lng, accuracyM } = result;
    const geoPoint = {
      lat,
      lng,
      accuracyM,
      address: null,
      capturedAt: new Date().toISOString(),
    };
    setGeoPoint(geoPoint);
    AccessibilityInfo.announceForAccessibility('Position added');
    const address = await findAddress(config.apiUrl, geoPoint);
    // The user may have cleared or replaced the position meanwhile.
    if (address && latestGeoPoint.current === geoPoint) {
      onChange({ ...geoPoint, address });
    }
  }

  return { status, capturePosition, clearPosition: () => setGeoPoint(null) };
}
