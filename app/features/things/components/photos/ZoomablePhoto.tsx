import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useAttachmentUri } from '@data/hooks/useAttachmentUri';
import type { AttachmentSource } from '@data/records/attachment';

import { useFittedSize } from '../../hooks/useFittedSize';
import { useZoomGesture } from '../../hooks/useZoomGesture';
import { PhotoPlaceholder } from './PhotoPlaceholder';

interface ZoomablePhotoProps {
  photo: AttachmentSource;
  label: string;
  onZoomChange(isZoomed: boolean): void;
}

export function ZoomablePhoto({
  photo,
  label,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const frame = useWindowDimensions();
  const { uri, ...download } = useAttachmentUri(photo, 'original');
  const { gesture, zoomStyle } = useZoomGesture({
    frame,
    content: useFittedSize(uri, frame),
    onZoomChange,
  });

  if (uri === null) {
    return <PhotoPlaceholder {...download} />;
  }
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View accessible role="img" aria-label={label} style={styles.page}>
        <Animated.Image
          aria-hidden
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode="contain"
          // By default Android decodes a file at the view's size, which blurs when zoomed.
          resizeMethod="scale"
          style={[StyleSheet.absoluteFill, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
});
