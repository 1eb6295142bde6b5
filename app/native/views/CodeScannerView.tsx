import type { ReactElement } from 'react';
import { Camera } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { CodeScannerViewProps } from '@app/services/NativeViews';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** The Android scanner, on ML Kit. iOS uses CodeScannerView.ios.tsx. */
export function CodeScannerView({
  isActive,
  onCode,
  onError,
  style,
}: CodeScannerViewProps): ReactElement {
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onCode(rawValue);
        }
      }
    },
    onError,
  });

  return (
    <Camera
      device="back"
      outputs={[scannerOutput]}
      // On Android the default, a SurfaceView, ignores rounded corners and transitions.
      implementationMode="compatible"
      isActive={isActive}
      onError={onError}
      style={style}
    />
  );
}
