import type { ReactElement, ReactNode } from 'react';
import { useRef, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { useAction } from '@app/hooks/useAction';
import type { CameraHandle } from '@app/services/NativeViews';
import { useServices } from '@app/services/useServices';
import { MEDIA_COLORS, SPACING } from '@data/design/tokens';
import type { SourceFile } from '@data/files/FileStore';

import { useCameraAccess } from '../hooks/useCameraAccess';
import { CameraNotice } from './CameraNotice';

interface ViewfinderProps {
  /** Called when the shutter is pressed. A rejection is shown in an alert. */
  onCapture(photo: Promise<SourceFile>): Promise<void>;
  /** Shown before the shutter. */
  thumbnail?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The camera with its shutter and flash, or the reason why it cannot start. */
export function Viewfinder({
  onCapture,
  thumbnail,
  style,
}: ViewfinderProps): ReactElement {
  const {
    haptics,
    views: { CameraView },
  } = useServices();
  const { access, openSettings } = useCameraAccess();
  const isFocused = useIsFocused();
  const camera = useRef<CameraHandle>(null);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const capturePhoto = useAction(async () => {
    if (camera.current) {
      haptics.playFeedback('selection');
      await onCapture(camera.current.takePhoto());
    }
  }, 'Couldn’t take the photo');

  return (
    <View style={[styles.viewfinder, style]}>
      {access === 'denied' && (
        <CameraNotice
          message="Camera access is off. Enable it in Settings to take photos."
          action={{
            label: 'Open Settings',
            onPress: openSettings,
          }}
        />
      )}
      {access === 'unavailable' && (
        <CameraNotice message="This device has no camera that Holdall can use." />
      )}
      {hasFailed && (
        <CameraNotice
          message="The camera stopped working."
          action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
        />
      )}
      {access === 'granted' && !hasFailed && (
        <>
          <CameraView
            ref={camera}
            isActive={isFocused}
            isFlashOn={isFlashOn}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.controls}>
            <View style={styles.side}>{thumbnail}</View>
            <Touchable
              aria-label="Take photo"
              disabled={capturePhoto.isRunning}
              onPress={() => capturePhoto.runAction()}
              style={styles.shutter}
            >
              <View
                style={[
                  styles.shutterCenter,
                  capturePhoto.isRunning && styles.shutterBusy,
                ]}
              />
            </Touchable>
            <Touchable
              role="switch"
              aria-label="Flash"
              aria-checked={isFlashOn}
              onPress={() => setIsFlashOn(!isFlashOn)}
              style={[styles.side, styles.flash]}
            >
              <Icon
                name={isFlashOn ? 'flash' : 'flash-off'}
                size={24}
                tint={MEDIA_COLORS.foreground}
              />
            </Touchable>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: MEDIA_COLORS.background,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 'auto',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
  side: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
  flash: { borderRadius: 26, backgroundColor: MEDIA_COLORS.scrim },
  shutter: {
    width: 72,
    height: 72,
    padding: 3,
    borderRadius: 36,
    borderWidth: 4,
    borderColor: MEDIA_COLORS.foreground,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  shutterCenter: {
    flex: 1,
    borderRadius: 30,
    backgroundColor: MEDIA_COLORS.foreground,
  },
  shutterBusy: { opacity: 0.5 },
});
