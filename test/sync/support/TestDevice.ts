import { Agent } from 'node:http';
import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Account } from '@data/api/types';
import type { Database } from '@data/database/Database';
import { selectRecord } from '@data/database/selectRecords';
import { StorageFullError } from '@data/errors';
import { cleanUpInventory } from '@data/inventory/cleanUpInventory';
import type { Inventory } from '@data/inventory/Inventory';
import type { Socket } from '@data/sync/LiveUpdates';
import type { SyncClient, SyncClientOptions } from '@data/sync/SyncClient';
import { FakeNetwork } from '@dev/fakes/FakeNetwork';
import { createFakeKeychain, createMemoryStore } from '@dev/fakes/FakeStorage';
import { createSharpImageResizer } from '@dev/files/sharpImageResizer';
import type { DevApi } from '@dev/sync/DevApi';
import {
  type HeadlessClient,
  signInByCode,
  startHeadlessClient,
} from '@dev/sync/headlessClient';
import {
  createTestDatabase,
  createTestFileStore,
  createTestInventory,
} from '@test/support/testInventory';

export type Request = InternalAxiosRequestConfig;

/** Stands between a device and the server. `send` performs the real request. */
export type Interceptor = (
  request: Request,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export interface DeviceOptions extends Partial<SyncClientOptions> {
  /** Without a socket, a device pulls only when the test makes it sync. */
  hasSocket?: boolean;
}

type TestServer = Pick<DevApi, 'url' | 'getSignInCode'>;

const IDLE_SOCKET: Socket = { addEventListener() {}, send() {}, close() {} };

// A reused connection fails when the server closes it at the same moment.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

const sendOverHttp = axios.getAdapter('http');

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** A real inventory and sync client. It is offline except during `sync` or after `connect`. */
export class TestDevice {
  inventory!: Inventory;
  client!: SyncClient;
  store!: HeadlessClient['store'];
  clockOffsetMs = 0;
  isDiskFull = false;
  interceptor: Interceptor | null = null;
  readonly requests: Request[] = [];
  readonly network = new FakeNetwork();
  readonly keychain = createFakeKeychain(createMemoryStore());
  private readonly files = createTestFileStore();

  private constructor(
    private readonly server: TestServer,
    private readonly database: Database,
    private readonly options: DeviceOptions,
  ) {}

  static async create(server: TestServer, options: DeviceOptions = {}) {
    const device = new TestDevice(server, await createTestDatabase(), options);
    device.network.setConnected(options.keychain === null);
    await device.launch();
    return device;
  }

  get state() {
    return this.store.getState().sync;
  }

  get session() {
    return this.store.getState().session;
  }

  get thingNames() {
    return this.inventory.catalog.getAllThings('name').map(thing => thing.name);
  }

  /** Opens the stored database and session, as a launch of the app does. */
  async launch() {
    const { database, files } = this;
    this.client?.stop();
    this.inventory = await createTestInventory({
      database: {
        ...database,
        executeBatch: statements =>
          this.isDiskFull
            ? Promise.reject(new StorageFullError())
            : database.executeBatch(statements),
      },
      files,
      imageResizer: createSharpImageResizer(files),
      getTime: () => Date.now() + this.clockOffsetMs,
    });
    await cleanUpInventory(this.inventory);
    const { client, store } = await startHeadlessClient(
      this.inventory,
      this.server.url,
      {
        keychain: this.keychain,
        network: this.network,
        adapter: request => this.sendRequest(request),
        ...(!this.options.hasSocket && { openSocket: () => IDLE_SOCKET }),
        ...this.options,
      },
    );
    Object.assign(this, { client, store });
    await client.waitUntilIdle();
  }

  async connect() {
    this.network.setConnected(true);
    await this.client.waitUntilIdle();
  }

  async disconnect() {
    this.network.setConnected(false);
    await this.client.waitUntilIdle();
  }

  /** Runs `action` and the sync that follows it online. Returns that sync's state. */
  async runOnline(action: () => Promise<unknown>) {
    await this.connect();
    try {
      await action();
      await this.client.waitUntilIdle();
      return this.state;
    } finally {
      await this.disconnect();
    }
  }

  async sync(interceptor: Interceptor | null = this.interceptor) {
    const previous = this.interceptor;
    this.interceptor = interceptor;
    const state = await this.runOnline(async () => {});
    this.interceptor = previous;
    return state;
  }

  /** Signs in and syncs. `choice` answers the question about another owner's records. */
  signIn(
    { email }: Pick<Account, 'email'>,
    choice: 'merge' | 'wipe' | 'cancel' = 'cancel',
  ) {
    return this.runOnline(async () => {
      const result = await signInByCode(this.client, this.server, email);
      if (result.status === 'otherOwner') {
        await result.resolveOwnership(choice);
      }
    });
  }

  getThing(id: string) {
    return selectRecord(this.database, 'things', id);
  }

  getAttachment(id: string) {
    return selectRecord(this.database, 'attachments', id);
  }

  listRequests(url: string) {
    return this.requests.filter(request => request.url === url);
  }

  async close() {
    const lastSync = this.client.waitUntilIdle();
    this.client.stop();
    await lastSync;
    await this.database.close();
  }

  private sendRequest(request: Request) {
    this.requests.push(request);
    const send = () => sendOverHttp(request);
    return this.interceptor ? this.interceptor(request, send) : send();
  }
}
