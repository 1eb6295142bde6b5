import { AxiosError, type AxiosResponse } from 'axios';
import { v4 as createUuid } from 'uuid';

import { addThing } from '@test/support/testInventory';

import { addPdf, addThings } from './support/edits';
import { FakeServer } from './support/FakeServer';
import { interceptNextRequest } from './support/faults';
import { waitUntil } from './support/setUpServer';
import { type Interceptor, TestDevice } from './support/TestDevice';

let server: FakeServer;
let phone: TestDevice;

beforeAll(async () => {
  server = await FakeServer.start();
});
afterAll(() => server.stop());

beforeEach(async () => {
  await server.setSwitches({});
  phone = await TestDevice.create(server);
  await phone.signIn({ email: `${createUuid()}@example.com` });
});
afterEach(() => phone.close());

/** Answers as a proxy with a body limit does: in plain text. */
const refuseAsTooLarge: Interceptor = async request => {
  const response = { status: 413, headers: {}, data: 'Content Too Large' };
  throw new AxiosError(
    '413',
    undefined,
    request,
    null,
    response as AxiosResponse,
  );
};

test('a slow server shows Syncing, times out at 30 s and leaves the record pending', async () => {
  await addThing(phone.inventory, 'Tent');
  await server.setSwitches({ delaySeconds: 2 });
  const observed: unknown[] = [];

  const state = await phone.sync((request, send) => {
    observed.push(phone.state.status, request.timeout);
    request.timeout = 50;
    return send();
  });

  expect(observed).toEqual(['syncing', 30_000]);
  expect(state).toMatchObject({ status: 'offline', unsyncedCount: 1 });
});

test('an unreachable server shows Offline, and the queue goes up when it returns', async () => {
  await addThing(phone.inventory, 'Tent');
  await server.setSwitches({ isOffline: true });
  await phone.connect();
  const failed = phone.state;

  await server.setSwitches({});
  await waitUntil(() => phone.state.status === 'synced');

  expect(failed).toMatchObject({ status: 'offline', unsyncedCount: 1 });
  expect(phone.state.unsyncedCount).toBe(0);
});

test('a 5xx shows Error, and the sync retries by itself', async () => {
  await addThing(phone.inventory, 'Tent');
  await server.setSwitches({ refusal: 'internal_error' });
  await phone.connect();
  const failed = phone.state;

  await server.setSwitches({});
  await waitUntil(() => phone.state.status === 'synced');

  expect(failed).toMatchObject({ status: 'error', unsyncedCount: 1 });
  expect(phone.state.unsyncedCount).toBe(0);
});

test('a 401 signs out of sync and keeps the local data', async () => {
  await addThing(phone.inventory, 'Tent');
  await server.setSwitches({ refusal: 'unauthorized' });

  await phone.connect();
  await waitUntil(() => phone.session.status === 'expired');

  expect(phone.state.status).toBe('localOnly');
  expect(phone.thingNames).toEqual(['Tent']);
  expect(await phone.keychain.getToken()).toBeNull();
});

describe('a refused upload', () => {
  async function uploadWithInterceptor(interceptor: Interceptor) {
    const tent = await addThing(phone.inventory, 'Tent');
    const { id } = await addPdf(phone, tent.id);
    const state = await phone.sync(interceptNextRequest('/media', interceptor));
    return { state, manual: await phone.getAttachment(id) };
  }

  test.each([
    ['over_quota', 'blockedQuota', 'synced'],
    ['too_large', 'failed', 'error'],
    ['unavailable', 'local', 'error'],
  ] as const)(
    '%s leaves the file %s and the status %s',
    async (refusal, uploadState, status) => {
      const { state, manual } = await uploadWithInterceptor(async (_, send) => {
        await server.setSwitches({ refusal });
        return send().finally(() => server.setSwitches({}));
      });

      expect(manual).toMatchObject({ uploadState, hasFile: true });
      expect(state.status).toBe(status);
    },
  );

  test('a plain 413 blocks the file', async () => {
    const { manual } = await uploadWithInterceptor(refuseAsTooLarge);

    expect(manual?.uploadState).toBe('blockedQuota');
  });

  test('Sync now sends the file again', async () => {
    await uploadWithInterceptor(refuseAsTooLarge);

    const state = await phone.runOnline(() => phone.client.syncNow());

    expect(state).toMatchObject({ blockedFileCount: 0, unsyncedCount: 0 });
  });
});

test('a push that is too large goes up in smaller batches', async () => {
  await addThings(phone, 8);

  const state = await phone.sync((request, send) =>
    request.data && JSON.parse(request.data).things.length > 2
      ? refuseAsTooLarge(request, send)
      : send(),
  );

  expect(state).toMatchObject({ status: 'synced', unsyncedCount: 0 });
});
