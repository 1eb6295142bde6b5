import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import WebSocket from 'ws';

import { sessionSlice } from '@data/account/sessionSlice';
import type { Inventory } from '@data/inventory/Inventory';
import { MIDDLEWARE_OPTIONS } from '@data/middlewareOptions';
import {
  type SignInResult,
  SyncClient,
  type SyncClientOptions,
} from '@data/sync/SyncClient';
import { syncSlice } from '@data/sync/syncSlice';
import { FakeNetwork } from '@dev/fakes/FakeNetwork';
import { createFakeKeychain, createMemoryStore } from '@dev/fakes/FakeStorage';

import type { DevApi } from './DevApi';

const reducer = combineSlices(sessionSlice, syncSlice);

export interface HeadlessClient {
  client: SyncClient;
  store: Store<ReturnType<typeof reducer>>;
}

/** Starts the real sync client in Node, without a UI. End it with `client.stop()`. */
export async function startHeadlessClient(
  inventory: Inventory,
  apiUrl: string,
  options: Partial<SyncClientOptions> = {},
): Promise<HeadlessClient> {
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware(MIDDLEWARE_OPTIONS),
  });
  const client = new SyncClient({
    inventory,
    apiUrl,
    dispatch: store.dispatch,
    keychain: createFakeKeychain(createMemoryStore()),
    network: new FakeNetwork(),
    openSocket: url => new WebSocket(url),
    ...options,
  });
  await client.start();
  return { client, store };
}

/** Signs in with the mailed code. `client.waitUntilIdle()` then awaits the first sync. */
export async function signInByCode(
  client: SyncClient,
  devApi: Pick<DevApi, 'getSignInCode'>,
  email: string,
): Promise<SignInResult> {
  await client.requestCode(email);
  return client.verifyCode(email, await devApi.getSignInCode(email));
}
