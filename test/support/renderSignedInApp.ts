import { claimInventory } from '@data/account/ownership';

import { createAccount } from './createAccount';
import { createTestServices } from './createTestServices';
import { renderApp, type RenderAppOptions } from './renderApp';
import { createTestInventory } from './testInventory';

class UnconnectedSocket {
  addEventListener(): void {}
  close(): void {}
}

/** Renders the app with a stored session, and a server that cannot be reached. */
export async function renderSignedInApp(
  options: Omit<RenderAppOptions, 'services'> = {},
) {
  const inventory = options.inventory ?? (await createTestInventory());
  await claimInventory(inventory, createAccount('sam'));
  const services = createTestServices(inventory);
  await services.keychain.setToken('token');
  Object.assign(globalThis, { WebSocket: UnconnectedSocket });
  return renderApp({ ...options, inventory, services });
}
