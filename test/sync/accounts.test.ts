import { measureStoredData } from '@data/account/storedData';
import { signInByCode } from '@dev/sync/headlessClient';
import { addThing } from '@test/support/testInventory';

import { addPdf, editThing } from './support/edits';
import { interceptNextRequest, runBeforeResponse } from './support/faults';
import { setUpServer, syncInOrder, waitUntil } from './support/setUpServer';

const { createAccount, createDevice, createPair, getDevApi } = setUpServer();

describe('sign-in codes', () => {
  async function requestCode() {
    const { email } = await createAccount();
    const device = await createDevice();
    await device.connect();
    await device.client.requestCode(email);
    const code = await getDevApi().getSignInCode(email);
    const wrongCode = code === '000000' ? '000001' : '000000';
    const getFailureReason = () =>
      device.client.verifyCode(email, wrongCode).catch(error => error.reason);
    return { device, getFailureReason };
  }

  test('the fifth wrong code is too many attempts', async () => {
    const { getFailureReason } = await requestCode();
    const reasons = [];

    for (let index = 0; index < 5; index++) {
      reasons.push(await getFailureReason());
    }

    expect(reasons).toEqual([...Array(4).fill('wrongCode'), 'tooManyAttempts']);
  });

  test('a code that is refused after ten minutes has expired', async () => {
    const { device, getFailureReason } = await requestCode();

    device.clockOffsetMs = 10 * 60_000;

    expect(await getFailureReason()).toBe('expiredCode');
  });

  test('a code cannot be verified offline', async () => {
    const { device, getFailureReason } = await requestCode();

    await device.disconnect();

    expect(await getFailureReason()).toBe('offline');
  });

  test('an address that the server refuses is invalid', async () => {
    const { device } = await requestCode();

    await expect(device.client.requestCode('sam@')).rejects.toMatchObject({
      reason: 'invalidEmail',
    });
  });
});

describe('launch', () => {
  test('the session resumes offline', async () => {
    const { account, phone } = await createPair();

    await phone.launch();

    expect(phone.session).toMatchObject({
      status: 'signedIn',
      account: { email: account.email },
    });
    expect(phone.state).toMatchObject({
      status: 'offline',
      lastSyncAt: expect.any(String),
    });
  });

  test('a token that outlived its database is cleared', async () => {
    const { phone } = await createPair();

    const reinstalled = await createDevice({ keychain: phone.keychain });

    expect(reinstalled.session.status).toBe('signedOut');
    expect(await phone.keychain.getToken()).toBeNull();
  });
});

describe('sign-out', () => {
  test('edits to kept data go up when the same account signs in again', async () => {
    const { account, phone, tablet, drill } = await createPair();
    await phone.client.signOut('keep');
    await editThing(phone, drill.id, { name: 'Hammer drill' });

    await phone.signIn(account);
    await tablet.sync();

    expect(tablet.thingNames).toEqual(['Hammer drill']);
  });

  test('a wipe leaves no record, file or token', async () => {
    const { phone, drill } = await createPair();
    await addPdf(phone, drill.id);

    await phone.client.signOut('wipe');

    expect(phone.thingNames).toEqual([]);
    expect(await phone.getThing(drill.id)).toBeUndefined();
    expect(await phone.inventory.files.listNames()).toEqual([]);
    expect(phone.inventory.metadata).toMatchObject({
      ownerId: null,
      account: null,
    });
    expect(await phone.keychain.getToken()).toBeNull();
  });

  test('a response that arrives after a wipe is discarded', async () => {
    const { phone, tablet } = await createPair();
    await addThing(phone.inventory, 'Tent');
    await phone.sync();
    const wipe = runBeforeResponse(() => tablet.client.signOut('wipe'));

    await tablet.sync(interceptNextRequest('/sync/pull', wipe));

    expect(tablet.thingNames).toEqual([]);
    expect(tablet.state.status).toBe('localOnly');
  });

  test('device-only and cloud-only data are counted', async () => {
    const { phone, tablet, drill } = await createPair();
    await addPdf(phone, drill.id, 300);
    await syncInOrder(phone, tablet);

    await addThing(tablet.inventory, 'Tent');
    await addPdf(tablet, drill.id, 100);

    expect(await measureStoredData(tablet.inventory.database)).toMatchObject({
      deviceOnlyRecordCount: 1,
      deviceOnlyFiles: { count: 1, bytes: 100 },
      cloudOnlyFiles: { count: 1, bytes: 300 },
    });
  });
});

describe("another owner's records", () => {
  async function createSignedOutPhone() {
    const pair = await createPair();
    const manual = await addPdf(pair.phone, pair.drill.id);
    await pair.phone.sync();
    await pair.phone.client.signOut('keep');
    const otherAccount = await createAccount();
    const otherDevice = await createDevice();
    await otherDevice.signIn(otherAccount);
    return { ...pair, manual, otherAccount, otherDevice };
  }

  test('nothing syncs before the user answers', async () => {
    const { account, phone, otherAccount } = await createSignedOutPhone();
    await phone.connect();
    phone.requests.length = 0;

    const result = await signInByCode(
      phone.client,
      getDevApi(),
      otherAccount.email,
    );

    expect(result).toMatchObject({
      status: 'otherOwner',
      ownerEmail: account.email,
    });
    expect(phone.requests.map(request => request.url)).toEqual([
      '/auth/code',
      '/auth/session',
    ]);
  });

  test('merging uploads the records and files to the new account', async () => {
    const { phone, manual, otherAccount, otherDevice } =
      await createSignedOutPhone();

    await phone.signIn(otherAccount, 'merge');
    await otherDevice.sync();

    expect(otherDevice.thingNames).toEqual(['Drill']);
    expect(otherDevice.session.account?.storageUsedBytes).toBe(manual.bytes);
  });

  test.each([
    ['wipe', 'signedIn', []],
    ['cancel', 'signedOut', ['Drill']],
  ] as const)('%s uploads nothing', async (choice, status, names) => {
    const { phone, otherAccount, otherDevice } = await createSignedOutPhone();

    await phone.signIn(otherAccount, choice);
    await otherDevice.sync();

    expect(otherDevice.thingNames).toEqual([]);
    expect(phone.session.status).toBe(status);
    expect(phone.thingNames).toEqual(names);
  });
});

describe('account deletion', () => {
  test("kept records become a guest's, which a new account takes without a question", async () => {
    const { phone } = await createPair();

    await phone.runOnline(() => phone.client.deleteAccount('keep'));
    const state = await phone.signIn(await createAccount(), 'cancel');

    expect(state).toMatchObject({ status: 'synced', unsyncedCount: 0 });
    expect(phone.thingNames).toEqual(['Drill']);
  });

  test('another device loses its session and keeps its data', async () => {
    const { phone, tablet } = await createPair();

    await phone.runOnline(() => phone.client.deleteAccount('wipe'));
    await tablet.sync();
    await waitUntil(() => tablet.session.status !== 'signedIn');

    expect(tablet.session.status).toBe('expired');
    expect(tablet.thingNames).toEqual(['Drill']);
  });
});
