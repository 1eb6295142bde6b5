import type {
  Haptics,
  Keychain,
  PreferenceStorage,
} from '@app/services/Device';

import { FakeBilling } from './FakeBilling';
import { type CameraScene, FakeCamera } from './FakeCamera';
import { FakeDialogs } from './FakeDialogs';
import { FakeGeolocation } from './FakeGeolocation';
import { FakeLinks } from './FakeLinks';
import { FakeNetwork } from './FakeNetwork';
import { FakeNfc } from './FakeNfc';
import { FakeNotifications } from './FakeNotifications';
import {
  createFakeKeychain,
  createFakePreferenceStorage,
  type KeyValueStore,
} from './FakeStorage';

/** The fake services that the preview and the screen tests share, by service name. */
export interface Fakes {
  billing: FakeBilling;
  camera: FakeCamera;
  dialogs: FakeDialogs;
  geolocation: FakeGeolocation;
  haptics: Haptics & { played: string[] };
  keychain: Keychain;
  links: FakeLinks;
  network: FakeNetwork;
  nfc: FakeNfc;
  notifications: FakeNotifications;
  preferenceStorage: PreferenceStorage;
}

export function createFakes(store: KeyValueStore, scene: CameraScene): Fakes {
  const links = new FakeLinks();
  const played: string[] = [];
  return {
    billing: new FakeBilling(store),
    camera: new FakeCamera(scene),
    dialogs: new FakeDialogs(),
    geolocation: new FakeGeolocation(),
    haptics: { played, playFeedback: feedback => played.push(feedback) },
    keychain: createFakeKeychain(store),
    links,
    network: new FakeNetwork(),
    nfc: new FakeNfc(links),
    notifications: new FakeNotifications(),
    preferenceStorage: createFakePreferenceStorage(store),
  };
}
