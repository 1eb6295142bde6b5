import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@app/components/Banner';
import { FormAction } from '@app/components/form/FormAction';
import { Reveal } from '@app/components/screen/Reveal';
import { useAction } from '@app/hooks/useAction';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import type { GeoPoint } from '@data/records/thing';

import { usePositionCapture } from '../hooks/usePositionCapture';
import { PositionRow } from './PositionRow';

interface LocationFieldProps {
  value: GeoPoint | null;
  onChange(geoPoint: GeoPoint | null): void;
}

/** The GPS rows of a FormGroup. */
export function LocationField({
  value,
  onChange,
}: LocationFieldProps): ReactElement {
  const { links } = useServices();
  const { isAndroid } = useTheme();
  const { status, capturePosition, clearPosition } =
    usePositionCapture(onChange);
  const openSettings = useAction(() => links.openAppSettings());
  const bannerStyle = !isAndroid && styles.iosBanner;
  useAnnouncement(status === 'locating' ? 'Getting your position' : null);

  return (
    <>
      {value && <PositionRow geoPoint={value} onClear={clearPosition} />}
      <FormAction
        title="Save current GPS position"
        icon="crosshairs-gps"
        isLoading={status === 'locating'}
        onPress={capturePosition}
      />
      {status === 'denied' && (
        <Reveal style={bannerStyle}>
          <Banner
            isAlert
            tone="warning"
            icon="map-marker-off-outline"
            message="Location access is off. Type a place name or enable it in Settings."
            actions={[
              { label: 'Open Settings', onPress: openSettings.runAction },
            ]}
          />
        </Reveal>
      )}
      {status === 'failed' && (
        <Reveal style={bannerStyle}>
          <Banner
            isAlert
            tone="warning"
            icon="map-marker-off-outline"
            title="Couldn't get a position."
            message="Try again near a window or outdoors, or type a place name."
          />
        </Reveal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  iosBanner: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
