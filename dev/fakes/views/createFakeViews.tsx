import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { Image, StatusBar, StyleSheet, View } from 'react-native';

import type {
  CameraViewProps,
  CodeScannerViewProps,
  NativeViews,
} from '@app/services/NativeViews';

import type { FakeCamera } from '../FakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeMenu } from './FakeMenu';

/** Returns the views that need no browser. The caller adds the PDF and HTML views. */
export function createFakeViews(
  camera: FakeCamera,
): Omit<NativeViews, 'PdfView' | 'HtmlView'> {
  function CameraView({ ref, style }: CameraViewProps): ReactElement {
    const [uri, setUri] = useState(() => camera.scene.getPreviewUri());
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        const photo = await camera.scene.takePhoto();
        setUri(camera.scene.getPreviewUri());
        return photo;
      },
    }));
    return (
      <View style={style}>
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      </View>
    );
  }

  function CodeScannerView({
    isActive,
    onCode,
    style,
  }: CodeScannerViewProps): ReactElement {
    useEffect(
      () => (isActive ? camera.codes.subscribe(onCode) : undefined),
      [isActive, onCode],
    );
    return (
      <View testID="code-scanner" style={style}>
        <Image
          source={{ uri: camera.scene.getPreviewUri() }}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  return {
    CameraView,
    CodeScannerView,
    DatePicker: FakeDatePicker,
    Menu: FakeMenu,
    StatusBar,
  };
}
