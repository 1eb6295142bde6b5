import { useState } from 'react';
import type { ImageStyle } from 'react-native';
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from './useFittedSize';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

interface Zoom {
  scale: number;
  x: number;
  y: number;
}

interface ZoomOptions {
  frame: Size;
  /** The size of the centred content at scale 1. */
  content: Size;
  onZoomChange(isZoomed: boolean): void;
}

/** Pinch, pan and double tap that keep `content` in view. */
export function useZoomGesture({ frame, content, onZoomChange }: ZoomOptions): {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ImageStyle>;
} {
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  function reportScale(scale: number): void {
    setIsZoomed(scale > 1);
    onZoomChange(scale > 1);
  }

  function clampToBounds({ scale, x, y }: Zoom): Zoom {
    'worklet';
    const maxX = Math.max(content.width * scale - frame.width, 0) / 2;
    const maxY = Math.max(content.height * scale - frame.height, 0) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Returns the zoom at `scale` that keeps the focal point where it is. */
  function zoomAround(scale: number, focalX: number, focalY: number): Zoom {
    'worklet';
    const current = zoom.get();
    const ratio = scale / current.scale;
    return clampToBounds({
      scale,
      x: (focalX - frame.width / 2) * (1 - ratio) + current.x * ratio,
      y: (focalY - frame.height / 2) * (1 - ratio) + current.y * ratio,
    });
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
      zoom.set(zoomAround(scale, focalX, focalY));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(reportScale, zoom.get().scale);
    },
  });
  const pan = usePanGesture({
    // At the normal size a swipe belongs to the pager.
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(clampToBounds({ scale, x: x + changeX, y: y + changeY }));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 40,
    onActivate: ({ x, y }) => {
      'worklet';
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming({ ...zoomAround(scale, x, y) }));
      scheduleOnRN(reportScale, scale);
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    zoomStyle: useAnimatedStyle(() => {
      const { scale, x, y } = zoom.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
  };
}
