import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { buildMapDocument } from '@data/map/embedding';
import { MAP_COLORS } from '@data/map/mapColors';
import { useMapSvg } from '@data/map/useMapSvg';
import type { GeoPoint } from '@data/records/thing';

const MAP_HEIGHT = 104;

export function MapPin({ geoPoint }: { geoPoint: GeoPoint }): ReactElement {
  const { HtmlView } = useServices().views;
  const { colorScheme } = useTheme();
  const [width, setWidth] = useState(0);
  const { data: svg } = useMapSvg({
    ...geoPoint,
    colorScheme,
    width,
    height: MAP_HEIGHT,
  });
  return (
    <View
      onLayout={event => setWidth(Math.round(event.nativeEvent.layout.width))}
      style={{
        height: MAP_HEIGHT,
        backgroundColor: MAP_COLORS[colorScheme].land,
      }}
    >
      {svg && (
        <HtmlView
          html={buildMapDocument(svg)}
          accessibilityLabel="Map of the saved position"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
