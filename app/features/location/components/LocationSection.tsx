import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { SectionHeader } from '@app/components/SectionHeader';
import { useTheme } from '@app/theme/useTheme';
import { formatPosition } from '@data/location/formatPosition';
import type { Thing } from '@data/records/thing';

import { MapPin } from './MapPin';

export function LocationSection({
  thing,
}: {
  thing: Pick<Thing, 'placeName' | 'geoPoint'>;
}): ReactElement | null {
  const { isLargeText } = useTheme();
  const { placeName, geoPoint } = thing;
  if (!placeName && !geoPoint) {
    return null;
  }
  const [title = '', ...details] = [
    placeName,
    geoPoint?.address,
    geoPoint && formatPosition(geoPoint),
  ].filter(text => text !== null && text !== undefined);
  return (
    <>
      <SectionHeader title="Location" />
      <ListGroup>
        {geoPoint && <MapPin geoPoint={geoPoint} />}
        <ListGroup.Row
          title={title}
          isSelectable
          titleWeight="500"
          subtitle={details.join('\n')}
          hasSeparator={false}
          leading={
            !geoPoint &&
            !isLargeText && (
              <IconTile icon="map-marker-outline" color="accent" size={32} />
            )
          }
        />
      </ListGroup>
    </>
  );
}
