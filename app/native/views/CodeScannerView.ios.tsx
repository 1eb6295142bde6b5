import type { ReactElement } from 'react';
import {
  Camera,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { CodeScannerViewProps } from '@app/services/NativeViews';

const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** The iOS scanner, on AVFoundation. */
export function CodeScannerView({
  isActive,
  onCode,
  onError,
  style,
}: CodeScannerViewProps): ReactElement {
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onCode(value);
        }
      }
    },
  });

  return (
    <Camera
      device="back"
      outputs={[objectOutput]}
      isActive={isActive}
      onError={onError}
      style={style}
    />
  );
}
