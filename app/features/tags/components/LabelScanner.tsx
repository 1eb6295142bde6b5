import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { Button } from '@app/components/Button';
import { Text } from '@app/components/Text';
import { useCameraAccess } from '@app/features/photos/hooks/useCameraAccess';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { MEDIA_COLORS } from '@data/design/tokens';
import { parseThingUrl } from '@data/tags/thingLinks';

import { TagNotice } from './TagNotice';

const FOREIGN_CODE_MESSAGE = 'That code isn’t a Holdall label.';

/** Reads QR labels with the camera, and reports a label once while it stays in view. */
export function LabelScanner({
  onScan,
}: {
  onScan(thingId: string): void;
}): ReactElement {
  const { config, haptics, views } = useServices();
  const { radii } = useTheme();
  const { access, openSettings } = useCameraAccess();
  const isFocused = useIsFocused();
  const lastText = useRef<string | null>(null);
  const [isForeignCode, setIsForeignCode] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(isForeignCode ? FOREIGN_CODE_MESSAGE : null);

  function handleCode(text: string): void {
    if (text === lastText.current) {
      return;
    }
    lastText.current = text;
    const thingId = parseThingUrl(text, config.linkDomain);
    setIsForeignCode(thingId === null);
    if (thingId !== null) {
      haptics.playFeedback('success');
      onScan(thingId);
    }
  }

  if (access === 'denied') {
    return (
      <>
        <TagNotice
          icon="camera-off-outline"
          color="gray"
          title="Camera access is off"
          advice="Enable it in Settings to scan labels."
        />
        <Button label="Open Settings" onPress={openSettings} />
      </>
    );
  }
  if (access === 'unavailable' || hasFailed) {
    return (
      <>
        <TagNotice
          icon="camera-off-outline"
          color="gray"
          title="The camera isn’t available"
          advice="Search for the name on the label instead."
        />
        {hasFailed && (
          <Button label="Try again" onPress={() => setHasFailed(false)} />
        )}
      </>
    );
  }
  return (
    <>
      <View style={[styles.viewfinder, { borderRadius: radii.group }]}>
        {access === 'granted' && (
          <views.CodeScannerView
            isActive={isFocused}
            onCode={handleCode}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.target} />
      </View>
      <Text color={isForeignCode ? 'danger' : 'textSecondary'} align="center">
        {isForeignCode ? FOREIGN_CODE_MESSAGE : 'Point the camera at a label.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 184,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: MEDIA_COLORS.background,
  },
  target: {
    width: 136,
    height: 136,
    borderWidth: 3,
    borderRadius: 20,
    borderColor: MEDIA_COLORS.foreground,
    // Dims the picture outside the target.
    boxShadow: '0 0 0 400px rgba(0, 0, 0, 0.35)',
  },
});
