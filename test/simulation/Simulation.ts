import type { AxiosResponse } from 'axios';

import type { ApiSchemas } from '@data/api/types';
import { UserError } from '@data/errors';
import { listDeletionOffers } from '@data/sync/deletionOffers';
import { restoreThing } from '@data/things/deletedThings';
import type { DevApi } from '@dev/sync/DevApi';
import { addEntry, addThing } from '@test/support/testInventory';
import { addThings } from '@test/sync/support/edits';
import {
  dropRequest,
  dropResponse,
  runBeforeResponse,
} from '@test/sync/support/faults';
import {
  type Interceptor,
  type Request,
  TestDevice,
} from '@test/sync/support/TestDevice';

import { applyEdit, FILLER_PREFIX } from './applyEdit';
import { describePull, describePush } from './describeExchange';
import { EditLedger } from './EditLedger';
import { readDevice, readServer } from './snapshots';
import { DEVICE_COUNT, type Edit, type Fault, type Step } from './steps';

export const OTHER_ACCOUNT_NAME = 'Of the other account';

const FILLER_COUNT = 45;
const MAX_REQUESTS_PER_DEVICE = 200;

type Login = ApiSchemas['SignInResponse'];

/** Three devices of one account, a second account, and the steps that act on them. */
export class Simulation {
  readonly ledger = new EditLedger();
  /** Each step and each exchange with the server, to explain a failure. */
  readonly history: string[] = [];
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];

  private constructor(
    readonly devApi: DevApi,
    readonly owner: Login,
    readonly otherOwner: Login,
    readonly devices: TestDevice[],
  ) {}

  static async create(devApi: DevApi) {
    const [owner, otherOwner, devices] = await Promise.all([
      devApi.createAccount(),
      devApi.createAccount(),
      Promise.all(
        Array.from({ length: DEVICE_COUNT }, () => TestDevice.create(devApi)),
      ),
    ]);
    return new Simulation(devApi, owner, otherOwner, devices);
  }

  /** Gives two devices the same few records. The third is a guest until it first syncs. */
  async addFirstRecords(isNearLimit: boolean) {
    const [first, second] = this.devices as [TestDevice, TestDevice];
    for (const [index, kind] of (
      ['space', 'container', 'container', 'item'] as const
    ).entries()) {
      const thing = await addThing(first.inventory, kind, {
        kind,
        placeName: `000${index}`,
      });
      await addEntry(first.inventory, thing.id, {
        date: `2025-01-0${index + 1}`,
      });
    }
    await addThings(first, isNearLimit ? FILLER_COUNT : 0, FILLER_PREFIX);
    await this.syncDevice(first);
    await this.syncDevice(second);
    await this.devApi.backUpAccount(this.owner.account);
  }

  readServer({ token } = this.owner) {
    return readServer(this.devApi.url, token);
  }

  readDevices(devices = this.devices) {
    return Promise.all(devices.map(device => readDevice(device.inventory)));
  }

  async runStep(step: Step) {
    const { devApi, devices } = this;
    const { account } = this.owner;
    const device = devices['deviceIndex' in step ? step.deviceIndex : 0]!;
    this.history.push(JSON.stringify(step));
    switch (step.type) {
      case 'edit':
        await this.editDevice(device, step.edit);
        return device.client.waitUntilIdle();
      case 'sync':
        return this.syncDevice(device, step.fault);
      case 'syncConcurrently':
        // Concurrent sign-ins would replace each other's code.
        return Promise.all(
          devices
            .filter(each => each.session.status === 'signedIn')
            .map(each => this.syncDevice(each)),
        );
      case 'deliverDelayedRequests':
        return this.deliverDelayedRequests();
      case 'setClock':
        device.clockOffsetMs = step.offsetMs;
        return;
      case 'signOut':
        return this.signOut(device, step.localData);
      case 'visitOtherAccount':
        return this.visitOtherAccount(device, step.choice);
      case 'setPlan':
        return devApi.setPlan(account, step.plan);
      case 'passFortyDays':
        return this.runPurgeJob();
      case 'backUpServer':
        return devApi.backUpAccount(account);
      case 'restoreServer':
        return this.restoreServer();
    }
  }

  /** Ends all faults, lifts the limits, restores every offered Thing and syncs until all is sent. */
  async syncUntilStable() {
    await this.deliverDelayedRequests();
    await this.devApi.setPlan(this.owner.account, 'plus');
    this.history.push('settle');
    let hasRestored = true;
    while (hasRestored) {
      hasRestored = false;
      for (const device of [...this.devices, ...this.devices]) {
        await this.syncDevice(device);
        for (const thing of await listDeletionOffers(
          device.inventory.database,
        )) {
          await restoreThing(device.inventory, thing.id);
          hasRestored = true;
        }
      }
    }
  }

  close() {
    return Promise.all(this.devices.map(device => device.close()));
  }

  private async editDevice(device: TestDevice, edit: Edit) {
    const marker = this.ledger.createMarker();
    this.history.push(`  ${edit.kind} ${marker}`);
    const before = await readDevice(device.inventory);
    await applyEdit(device, before, edit, marker).catch(error => {
      // The hierarchy's rules and the Thing limit refuse some edits.
      if (!(error instanceof UserError)) {
        throw error;
      }
    });
    this.ledger.recordEdit(marker, before, await readDevice(device.inventory));
  }

  private async syncDevice(device: TestDevice, fault: Fault | null = null) {
    let requestIndex = 0;
    device.interceptor = (request, sendUnobserved) => {
      const send = () => this.observeRequest(device, request, sendUnobserved);
      const isHit =
        !request.url?.startsWith('/auth') &&
        requestIndex++ === fault?.requestIndex;
      return isHit
        ? this.createInterceptor(device, fault!)(request, send)
        : send();
    };
    if (device.session.status === 'signedIn') {
      await device.sync();
    } else {
      await device.signIn(this.owner.account);
    }
    device.interceptor = null;
    device.isDiskFull = false;
    if (fault?.kind === 'stopClient') {
      await device.launch();
    }
  }

  private async observeRequest(
    device: TestDevice,
    request: Request,
    send: () => Promise<AxiosResponse>,
  ) {
    if (device.requests.length > MAX_REQUESTS_PER_DEVICE) {
      throw new Error('The sync does not terminate');
    }
    this.history.push(
      `  device ${this.devices.indexOf(device)} ${request.url}`,
    );
    const response = await send();
    if (request.url === '/sync/pull') {
      this.history.push(...describePull(JSON.parse(response.data)));
    } else if (request.url === '/sync/push') {
      this.history.push(
        ...describePush(JSON.parse(request.data), JSON.parse(response.data)),
      );
    }
    return response;
  }

  private createInterceptor(
    device: TestDevice,
    { kind, edit }: Fault,
  ): Interceptor {
    const interceptors: Record<Fault['kind'], Interceptor> = {
      dropRequest,
      dropResponse,
      // An upload's body is a stream, which cannot be sent twice.
      duplicateRequest: (request, send) =>
        request.url === '/media' ? send() : send().then(send),
      delayRequest: (request, send) => {
        if (request.url === '/sync/push') {
          this.delayedRequests.push(send);
        }
        return dropRequest(request, send);
      },
      stopClient: runBeforeResponse(() => device.client.stop()),
      fillDisk: runBeforeResponse(() => (device.isDiskFull = true)),
      editMeanwhile: runBeforeResponse(() => this.editDevice(device, edit)),
    };
    return interceptors[kind];
  }

  private async deliverDelayedRequests() {
    for (const send of this.delayedRequests.splice(0)) {
      // The server refuses one whose session or epoch has ended.
      await Promise.allSettled([send()]);
    }
  }

  private async runPurgeJob() {
    const before = await this.readServer();
    await this.devApi.purgeDeletedRecords(this.owner.account);
    this.ledger.recordPurgeJob(before, await this.readServer());
  }

  private async restoreServer() {
    const before = await this.readServer();
    await this.devApi.restoreAccount(this.owner.account);
    this.ledger.recordRestore(
      await this.readDevices(),
      before,
      await this.readServer(),
    );
  }

  private async recordWipe(device: TestDevice) {
    this.ledger.recordWipe(
      await readDevice(device.inventory),
      await this.readDevices(this.devices.filter(each => each !== device)),
      await this.readServer(),
    );
  }

  private async signOut(device: TestDevice, localData: 'keep' | 'wipe') {
    if (localData === 'wipe') {
      await this.recordWipe(device);
    }
    await device.client.signOut(localData);
  }

  /** Signs in to the other account, declines to merge, and returns to the owner's. */
  private async visitOtherAccount(
    device: TestDevice,
    choice: 'cancel' | 'wipe',
  ) {
    if (device.inventory.metadata.ownerId === null) {
      // A guest's records would rightly go to whichever account signs in.
      return;
    }
    await device.client.signOut('keep');
    if (choice === 'wipe') {
      await this.recordWipe(device);
    }
    await device.signIn(this.otherOwner.account, choice);
    if (device.session.status === 'signedIn') {
      await addThing(device.inventory, OTHER_ACCOUNT_NAME);
      await device.sync();
      await device.client.signOut('keep');
      await device.signIn(this.owner.account, 'wipe');
    }
  }
}
