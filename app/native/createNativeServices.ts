import { Platform, StatusBar } from 'react-native';

import type { AppConfig, Services } from '@app/services/Services';

import { archiver } from './archiver';
import { billing } from './billing';
import { camera } from './camera';
import { openDatabase } from './database';
import { dialogs } from './dialogs';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { createGeolocation } from './geolocation';
import { haptics } from './haptics';
import { imageAnalyzer } from './imageAnalyzer';
import { imageResizer } from './imageResizer';
import { keychain } from './keychain';
import { createLinks } from './links';
import { getRegionalSettings } from './locale';
import { createNetwork } from './network';
import { createNfc } from './nfc';
import { notifications } from './notifications';
import { pdfPrinter } from './pdfPrinter';
import { photoLibrary } from './photoLibrary';
import { createPreferenceStorage } from './preferenceStorage';
import { sharing } from './sharing';
import { CameraView } from './views/CameraView';
import { CodeScannerView } from './views/CodeScannerView';
import { DatePicker } from './views/DatePicker';
import { HtmlView } from './views/HtmlView';
import { Menu } from './views/Menu';
import { PdfView } from './views/PdfView';

export function createNativeServices(config: AppConfig): Services {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    ...getRegionalSettings(),
    config,
    openDatabase,
    files,
    archiver,
    imageResizer,
    imageAnalyzer,
    camera,
    photoLibrary,
    documentPicker,
    geolocation: createGeolocation(),
    nfc: createNfc(),
    keychain,
    network: createNetwork(),
    preferenceStorage: createPreferenceStorage(),
    sharing,
    pdfPrinter,
    billing,
    dialogs,
    haptics,
    links: createLinks(),
    notifications,
    views: {
      CameraView,
      CodeScannerView,
      PdfView,
      HtmlView,
      DatePicker,
      Menu,
      StatusBar,
    },
  };
}
