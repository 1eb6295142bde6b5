import { render } from '@testing-library/react-native';
import { useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { CodeScannerView as IosScanner } from './CodeScannerView.ios';
// The extension stops the resolver from choosing the .ios file.
import { CodeScannerView as AndroidScanner } from './CodeScannerView.tsx';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const onCode = jest.fn();

test('iOS reports each decoded QR code', () => {
  render(<IosScanner isActive onCode={onCode} onError={jest.fn()} />);
  const [options] = (useObjectOutput as jest.Mock).mock.lastCall;

  options.onObjectsScanned([
    { value: 'holdall://thing/1' },
    { value: undefined },
  ]);

  expect(options.types).toEqual(['qr']);
  expect(onCode.mock.calls).toEqual([['holdall://thing/1']]);
});

test('Android reports each decoded QR code', () => {
  render(<AndroidScanner isActive onCode={onCode} onError={jest.fn()} />);
  const [options] = (useBarcodeScannerOutput as jest.Mock).mock.lastCall;

  options.onBarcodeScanned([
    { rawValue: 'holdall://thing/1' },
    { rawValue: undefined },
  ]);

  expect(options.barcodeFormats).toEqual(['qr-code']);
  expect(onCode.mock.calls).toEqual([['holdall://thing/1']]);
});
