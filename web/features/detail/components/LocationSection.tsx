import { type ReactElement, useRef } from 'react';

import { formatPosition } from '@data/location/formatPosition';
import { buildMapDataUri } from '@data/map/embedding';
import { MAP_COLORS } from '@data/map/mapColors';
import { useMapSvg } from '@data/map/useMapSvg';
import type { GeoPoint } from '@data/records/thing';
import { useElementWidth } from '@web/hooks/useElementWidth';
import { useMediaQuery } from '@web/hooks/useMediaQuery';
import textStyles from '@web/theme/text.module.css';

import { DetailSection } from './DetailSection';
import styles from './ThingDetail.module.css';

const MAP_HEIGHT = 140;

export function LocationSection({
  geoPoint,
}: {
  geoPoint: GeoPoint;
}): ReactElement {
  const mapRef = useRef<HTMLDivElement>(null);
  const width = useElementWidth(mapRef);
  const colorScheme = useMediaQuery('(prefers-color-scheme: dark)')
    ? 'dark'
    : 'light';
  const { data: svg } = useMapSvg({
    ...geoPoint,
    colorScheme,
    width,
    height: MAP_HEIGHT,
  });

  return (
    <DetailSection title="Location">
      <div
        ref={mapRef}
        className={styles.map}
        style={{ height: MAP_HEIGHT, background: MAP_COLORS[colorScheme].land }}
      >
        {svg && (
          <img src={buildMapDataUri(svg)} alt="Map of the saved position" />
        )}
      </div>
      {geoPoint.address}
      <p className={textStyles.caption}>{formatPosition(geoPoint)}</p>
    </DetailSection>
  );
}
