import './phone.css';

import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { createNavigationContainerRef } from '@react-navigation/native';
import type { Root } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { type Launch, launchApp } from '@app/launch/launchApp';
import type { Routes } from '@app/navigation/routes';
import { updatePreferences } from '@app/redux/preferencesSlice';
import type { Services } from '@app/services/Services';
import { lookUpThing } from '@data/things/deletedThings';
import { createFakes } from '@dev/fakes/createFakes';
import { addHousehold, getSampleThingId } from '@dev/sample/addHousehold';

import { parseOptions } from '../options';
import { enforceAirplaneMode } from './airplaneMode';
import { createBackButton } from './backButton';
import { createPreviewServices } from './createPreviewServices';
import { eraseDatabase } from './persistentDatabase';
import { PersistentFileStore } from './PersistentFileStore';
import { Phone } from './Phone';
import { createCameraScene, getSamplePicture } from './samplePictures';

const options = parseOptions(window.location.search);

async function launchPreview(services: Services): Promise<Launch> {
  const launch = await launchApp(services);
  const { inventory, store } = launch;
  if (options.sample || options.onboarded) {
    store.dispatch(updatePreferences({ hasFinishedOnboarding: true }));
  }
  const lookup = await lookUpThing(
    inventory.database,
    getSampleThingId('Garage'),
  );
  if (options.sample && lookup.status === 'unknown') {
    await addHousehold(inventory, getSamplePicture);
  }
  return launch;
}

function loadFonts(): Promise<unknown> {
  document.fonts.add(
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`),
  );
  return Promise.all(
    ['MaterialDesignIcons', 'Inter Variable', 'Roboto Variable'].map(family =>
      document.fonts.load(`16px "${family}"`),
    ),
  );
}

export async function mountPage(root: Root): Promise<void> {
  const fakes = createFakes(window.localStorage, createCameraScene());
  const files = new PersistentFileStore();
  const services = createPreviewServices(options, fakes, files);
  const navigation = createNavigationContainerRef<Routes>();

  function renderPhone(fontScale: number): void {
    root.render(
      <Phone
        options={{ ...options, fontScale }}
        dialogs={fakes.dialogs}
        services={services}
        launch={launchPreview}
        navigationRef={navigation}
      />,
    );
  }

  document.documentElement.dataset.platform = options.platform;
  // Hides the inactive tabs, as a phone does.
  enableScreens();
  enforceAirplaneMode(fakes.network, services.config.apiUrl);
  fakes.links.initialUrl = options.link ?? null;
  window.preview = {
    ...fakes,
    navigation,
    disk: files,
    setFontScale: renderPhone,
    pressBackButton: createBackButton(
      () => navigation.canGoBack() && navigation.goBack(),
    ),
    async eraseDevice() {
      root.unmount();
      window.localStorage.clear();
      await Promise.all([eraseDatabase(), files.eraseFiles()]);
    },
  };

  await Promise.all([files.loadFiles(), loadFonts()]);
  renderPhone(options.fontScale);
}
