import WebSocket from 'ws';

import type { SyncStatus } from '@data/sync/syncSlice';

import { editThing } from './support/edits';
import { setUpServer, waitUntil } from './support/setUpServer';

const { createPair, getDevApi } = setUpServer();

/** Connects both devices, and waits until their sockets are ready and their pulls done. */
async function createConnectedPair() {
  const sockets: WebSocket[] = [];
  const readySockets = new Set<WebSocket>();
  function openSocket(url: string) {
    const socket = new WebSocket(url);
    sockets.push(socket);
    return socket.once('message', () => readySockets.add(socket));
  }
  const pair = await createPair({}, { openSocket });
  sockets.length = 0;
  for (const device of [pair.phone, pair.tablet]) {
    await device.connect();
    await waitUntil(() => sockets.every(socket => readySockets.has(socket)));
    await device.client.waitUntilIdle();
    device.requests.length = 0;
  }
  return { ...pair, tabletSocket: sockets[1]! };
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('an edit reaches the other device with one push and one pull', async () => {
  const { phone, tablet, drill } = await createConnectedPair();

  await editThing(phone, drill.id, { name: 'Hammer drill' });
  await waitUntil(() => tablet.thingNames.includes('Hammer drill'));
  await Promise.all([
    phone.client.waitUntilIdle(),
    tablet.client.waitUntilIdle(),
  ]);

  const urls = [...phone.requests, ...tablet.requests].map(
    request => request.url,
  );
  expect(urls).toEqual(['/sync/push', '/sync/pull']);
});

test('the token is not in the URL of the socket', async () => {
  const { tabletSocket } = await createConnectedPair();

  expect(tabletSocket.url).toMatch(/^ws:\/\/[\d.:]+\/sync\/live$/);
});

test('a dropped socket reconnects and pulls what it missed', async () => {
  const { phone, tablet, drill, tabletSocket } = await createConnectedPair();

  tabletSocket.terminate();
  await editThing(phone, drill.id, { name: 'Hammer drill' });
  await waitUntil(() => tablet.listRequests('/sync/pull').length > 0);
  await tablet.client.waitUntilIdle();

  expect(tablet.thingNames).toEqual(['Hammer drill']);
});

test('a socket that opens after the sign-out is closed without the token', async () => {
  const socket = {
    addEventListener: jest.fn(),
    send: jest.fn(),
    close: jest.fn(),
  };
  const { phone } = await createPair({}, { openSocket: () => socket });
  await phone.client.signOut('keep');
  socket.close.mockClear();

  socket.addEventListener.mock.calls
    .filter(([type]) => type === 'open')
    .forEach(([, listener]) => listener({}));

  expect(socket.send).not.toHaveBeenCalled();
  expect(socket.close).toHaveBeenCalled();
});

test('a plan change arrives live', async () => {
  const { account, tablet } = await createConnectedPair();

  await getDevApi().setPlan(account, 'plus');
  await waitUntil(() => tablet.session.account?.plan === 'plus');

  expect(tablet.inventory.metadata.thingLimit).toBeNull();
});

test('deleting the account ends the other sessions at once', async () => {
  const { phone, tablet } = await createConnectedPair();

  await phone.client.deleteAccount('keep');
  await waitUntil(() => tablet.session.status === 'expired');

  expect(phone.session.status).toBe('signedOut');
});

test('the status goes from Offline to Syncing to Synced on reconnect', async () => {
  const { phone, drill } = await createPair();
  await editThing(phone, drill.id, { name: 'Hammer drill' });
  const statuses = new Set<SyncStatus>([phone.state.status]);
  phone.store.subscribe(() => statuses.add(phone.state.status));

  await phone.connect();

  expect([...statuses]).toEqual(['offline', 'syncing', 'synced']);
});

test('the status is Syncing as soon as an edit is saved', async () => {
  const { phone, drill } = await createConnectedPair();

  await editThing(phone, drill.id, { name: 'Hammer drill' });

  expect(phone.state.status).toBe('syncing');
});

describe('without a socket', () => {
  async function createStaleTablet() {
    const { phone, tablet, drill } = await createPair();
    await tablet.connect();
    await editThing(phone, drill.id, { name: 'Hammer drill' });
    await phone.sync();
    return tablet;
  }

  test('a return to the foreground pulls', async () => {
    const tablet = await createStaleTablet();

    await tablet.client.resumeSync();

    expect(tablet.thingNames).toEqual(['Hammer drill']);
  });

  test('a pull runs every 15 minutes', async () => {
    const { calls } = jest.spyOn(globalThis, 'setInterval').mock;
    const tablet = await createStaleTablet();

    await Promise.all(
      calls
        .filter(([, delayMs]) => delayMs === 15 * 60_000)
        .map(([onTick]) => onTick()),
    );

    expect(tablet.thingNames).toEqual(['Hammer drill']);
  });
});
