import { createNavigationContainerRef } from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@app/App';
import type { RouteName, Routes } from '@app/navigation/routes';
import { persistPreferences } from '@app/redux/persistence';
import {
  type Preferences,
  preferencesSchema,
} from '@app/redux/preferencesSlice';
import { createStore } from '@app/redux/store';
import type { Inventory } from '@data/inventory/Inventory';
import { DialogHost } from '@dev/fakes/views/DialogHost';

import { createTestServices, type TestServices } from './createTestServices';
import { createTestInventory } from './testInventory';

type Route = { [Name in RouteName]: [Name, Routes[Name]?] }[RouteName];

export interface RenderAppOptions {
  inventory?: Inventory;
  /** Pass these to arrange a fake before the app starts. */
  services?: TestServices;
  preferences?: Partial<Preferences>;
  /** The screen to open above Home. For a tab, use `pressTab`. */
  route?: Route;
}

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 50, bottom: 30, left: 0, right: 0 },
};

/** Renders the whole app, past onboarding, on real SQLite with fake devices. */
export async function renderApp(options: RenderAppOptions = {}) {
  const inventory = options.inventory ?? (await createTestInventory());
  const services = options.services ?? createTestServices(inventory);
  const store = createStore(
    preferencesSchema.parse({
      hasFinishedOnboarding: true,
      ...options.preferences,
    }),
  );
  persistPreferences(store, services.preferenceStorage);
  const navigation = createNavigationContainerRef<Routes>();

  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App
        services={services}
        launch={async () => ({ inventory, store })}
        navigationRef={navigation}
      />
      <DialogHost
        dialogs={services.dialogs}
        platform={services.platform}
        colorScheme="light"
      />
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  if (options.route) {
    const [name, params] = options.route;
    await act(async () =>
      navigation.dispatch({ type: 'NAVIGATE', payload: { name, params } }),
    );
  }
  return { inventory, services, store, navigation };
}

/** Waits for a control and presses it. Of several matches, the last is the topmost. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => {
    // The handler's promise is not awaited: it may wait for a dialog or a picker.
    fireEvent.press(controls[controls.length - 1]!);
  });
}

export function pressTab(title: string) {
  return pressControl(new RegExp(`^${title}`), 'tab');
}
