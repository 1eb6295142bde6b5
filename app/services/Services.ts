import type { Database } from '@data/database/Database';
import type { Archiver } from '@data/files/Archiver';
import type { FileStore } from '@data/files/FileStore';
import type { ImageResizer } from '@data/files/ImageResizer';

import type { Billing } from './Billing';
import type { Camera } from './Camera';
import type {
  Haptics,
  ImageAnalyzer,
  Keychain,
  Network,
  PreferenceStorage,
  Sharing,
} from './Device';
import type { Dialogs } from './Dialogs';
import type { Geolocation } from './Geolocation';
import type { Links } from './Links';
import type { NativeViews } from './NativeViews';
import type { Nfc } from './Nfc';
import type { Notifications } from './Notifications';
import type { PdfPrinter } from './PdfPrinter';
import type { DocumentPicker, PhotoLibrary } from './Pickers';

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  /** The domain of universal links, or null to use only the holdall:// scheme. */
  linkDomain: string | null;
}

/** Everything that needs a device or a store. The entry point hands it to App. */
export interface Services {
  platform: 'ios' | 'android';
  /** The device's BCP 47 locale. */
  locale: string;
  /** The ISO 4217 code of the device's region. */
  regionCurrency: string;
  config: AppConfig;
  openDatabase(): Promise<Database>;
  files: FileStore;
  archiver: Archiver;
  imageResizer: ImageResizer;
  imageAnalyzer: ImageAnalyzer;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  documentPicker: DocumentPicker;
  geolocation: Geolocation;
  nfc: Nfc;
  keychain: Keychain;
  network: Network;
  preferenceStorage: PreferenceStorage;
  sharing: Sharing;
  pdfPrinter: PdfPrinter;
  billing: Billing;
  dialogs: Dialogs;
  haptics: Haptics;
  links: Links;
  notifications: Notifications;
  views: NativeViews;
}
