import { type RunningServer, startServer } from '@dev/server/startServer';
import { type AccountSeed, DevApi } from '@dev/sync/DevApi';
import { addThing } from '@test/support/testInventory';

import { type DeviceOptions, TestDevice } from './TestDevice';

/** Starts one server for the calling test file, and closes each test's devices after it. */
export function setUpServer() {
  let startup: Promise<RunningServer>;
  let devApi: DevApi;
  const devices: TestDevice[] = [];

  beforeAll(async () => {
    startup = startServer();
    devApi = new DevApi((await startup).url);
  });
  afterEach(() => Promise.all(devices.splice(0).map(device => device.close())));
  // Also stops a server that outlasted the timeout of beforeAll, which would keep Jest alive.
  afterAll(async () => (await startup).stop());

  async function createDevice(options?: DeviceOptions) {
    const device = await TestDevice.create(devApi, options);
    devices.push(device);
    return device;
  }

  async function createAccount(seed?: AccountSeed) {
    return (await devApi.createAccount(seed)).account;
  }

  /** Returns two signed-in devices that both have the item "Drill". */
  async function createPair(seed?: AccountSeed, options?: DeviceOptions) {
    const account = await createAccount(seed);
    const phone = await createDevice(options);
    const tablet = await createDevice(options);
    const drill = await addThing(phone.inventory, 'Drill');
    await phone.signIn(account);
    await tablet.signIn(account);
    return { account, phone, tablet, drill };
  }

  return { createAccount, createDevice, createPair, getDevApi: () => devApi };
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.sync();
  }
}

/** Resolves once `condition` holds. The test's timeout bounds the wait. */
export async function waitUntil(condition: () => unknown) {
  while (!(await condition())) {
    await new Promise(resolve => setTimeout(resolve, 5));
  }
}
