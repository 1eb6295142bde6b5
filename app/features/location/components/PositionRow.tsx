import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/list/ListRow';
import { TextLink } from '@app/components/TextLink';
import { useTheme } from '@app/theme/useTheme';
import { formatPosition } from '@data/location/formatPosition';
import type { GeoPoint } from '@data/records/thing';

interface PositionRowProps {
  geoPoint: GeoPoint;
  onClear(): void;
}

export function PositionRow({
  geoPoint,
  onClear,
}: PositionRowProps): ReactElement {
  const { colors, radii, isAndroid, isLargeText } = useTheme();
  const clearLink = (
    <TextLink
      label="Clear"
      accessibilityLabel="Clear position"
      onPress={onClear}
    />
  );
  return (
    <ListRow
      title={geoPoint.address ?? 'Saved position'}
      subtitle={formatPosition(geoPoint)}
      hasSeparator={!isAndroid}
      leading={
        !isLargeText && <IconTile icon="map-marker" color="accent" size={32} />
      }
      trailing={!isLargeText && clearLink}
      style={
        isAndroid && {
          backgroundColor: colors.background,
          borderRadius: radii.card,
        }
      }
    >
      {isLargeText && <View style={styles.stackedLink}>{clearLink}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({ stackedLink: { alignItems: 'flex-start' } });
