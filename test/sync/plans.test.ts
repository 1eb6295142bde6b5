import { OfflineError } from '@data/api/ApiError';
import type { Account } from '@data/api/types';
import { ThingLimitError } from '@data/errors';
import { listConflicts } from '@data/sync/conflicts';
import { deleteThings } from '@data/things/deleteThings';
import { FakeBilling } from '@dev/fakes/FakeBilling';
import { createMemoryStore } from '@dev/fakes/FakeStorage';
import { addEntry, addThing } from '@test/support/testInventory';

import { addThings, editThing } from './support/edits';
import { dropRequest, interceptNextRequest } from './support/faults';
import { setUpServer, syncInOrder, waitUntil } from './support/setUpServer';

const { createAccount, createDevice, createPair, getDevApi } = setUpServer();

describe('Thing limit', () => {
  /** Merges 40 guest Things, each with an entry, into a Free account of 40. */
  async function createMergeOverLimit() {
    const { account, phone, drill } = await createPair();
    await addThings(phone, 39, 'Account');
    await phone.sync();
    const guest = await createDevice();
    for (const thing of await addThings(guest, 40, 'Guest')) {
      await addEntry(guest.inventory, thing.id);
    }
    return { account, phone, guest, drill, state: await guest.signIn(account) };
  }

  test('a merge keeps all 80 Things on the device and 30 of them pending', async () => {
    const { guest, state } = await createMergeOverLimit();

    expect(guest.thingNames).toHaveLength(80);
    expect(state).toMatchObject({ status: 'synced', blockedThingCount: 30 });
  });

  test('an edit goes up without the blocked Things', async () => {
    const { guest, drill } = await createMergeOverLimit();
    guest.requests.length = 0;

    await editThing(guest, drill.id, { notes: 'Oil it' });
    await guest.sync();

    const bodies = guest
      .listRequests('/sync/push')
      .map(request => JSON.parse(request.data));
    expect(bodies).toMatchObject([{ things: [{ id: drill.id }] }]);
  });

  test('a deletion on another device makes room for one blocked Thing', async () => {
    const { phone, guest, drill } = await createMergeOverLimit();
    await deleteThings(phone.inventory, [drill.id], 'parent');

    await syncInOrder(phone, guest);

    expect(guest.state.blockedThingCount).toBe(29);
  });

  test('an upgrade sends the blocked Things and their entries', async () => {
    const { account, guest } = await createMergeOverLimit();

    await getDevApi().setPlan(account, 'plus');

    expect(await guest.sync()).toMatchObject({
      blockedThingCount: 0,
      unsyncedCount: 0,
    });
  });

  describe('an edit that also moves a Thing into a blocked container', () => {
    async function moveIntoBlockedContainer() {
      const { account, phone, tablet, drill } = await createPair();
      await addThings(tablet, 49);
      await tablet.sync();
      const box = await addThing(phone.inventory, 'Box', { kind: 'container' });
      await editThing(phone, drill.id, { parentId: box.id, notes: 'Oil it' });
      await syncInOrder(phone, tablet);
      return { account, phone, tablet, drill, box };
    }

    test('goes up without the move', async () => {
      const { tablet, drill } = await moveIntoBlockedContainer();

      expect(await tablet.getThing(drill.id)).toMatchObject({
        notes: 'Oil it',
        parentId: null,
      });
    });

    test('is completed without a conflict when there is room', async () => {
      const { account, phone, tablet, drill, box } =
        await moveIntoBlockedContainer();
      await getDevApi().setPlan(account, 'plus');

      await syncInOrder(phone, tablet);

      expect(await tablet.getThing(drill.id)).toMatchObject({
        notes: 'Oil it',
        parentId: box.id,
      });
      expect(await listConflicts(tablet.inventory)).toEqual([]);
    });
  });

  test('Plus lifts the limit offline after a relaunch', async () => {
    const { phone } = await createPair({ plan: 'plus' });

    await phone.launch();
    await addThings(phone, 60);

    expect(phone.thingNames).toHaveLength(61);
    expect(phone.session.account?.plan).toBe('plus');
  });

  test('after a downgrade, edits sync and new Things are blocked', async () => {
    const { account, phone, drill } = await createPair({ plan: 'plus' });
    await addThings(phone, 60);
    await phone.sync();
    await getDevApi().setPlan(account, 'free');

    await editThing(phone, drill.id, { notes: 'Oil it' });

    expect(await phone.sync()).toMatchObject({ unsyncedCount: 0 });
    await expect(addThing(phone.inventory, 'Tent')).rejects.toThrow(
      ThingLimitError,
    );
  });
});

describe('purchases', () => {
  async function buyPlus(billing: FakeBilling, { userId }: Account) {
    await billing.purchase('holdall.plus.annual', userId);
    return (await billing.currentEntitlement())!;
  }

  async function createBuyer() {
    const billing = new FakeBilling(createMemoryStore());
    const account = await createAccount();
    const phone = await createDevice({
      getCurrentPurchase: () => billing.currentEntitlement(),
    });
    await phone.signIn(account);
    return { billing, account, phone };
  }

  test('a verified purchase grants Plus and is then finished', async () => {
    const { billing, account, phone } = await createBuyer();
    await phone.connect();

    await phone.client.creditPurchase(await buyPlus(billing, account));

    expect(phone.session.account).toMatchObject({
      plan: 'plus',
      thingLimit: null,
    });
    expect(billing.getPurchase()?.state).toBe('finished');
  });

  test('a purchase that the server refuses is neither granted nor finished', async () => {
    const { billing, account, phone } = await createBuyer();
    await phone.connect();
    const purchase = { ...(await buyPlus(billing, account)), proof: 'damaged' };

    await expect(phone.client.creditPurchase(purchase)).rejects.toMatchObject({
      code: 'purchase_invalid',
    });

    expect(phone.session.account?.plan).toBe('free');
    expect(billing.getPurchase()?.state).toBe('unfinished');
  });

  test('a purchase made while the server is unreachable is credited later', async () => {
    const { billing, account, phone } = await createBuyer();
    await phone.connect();
    phone.interceptor = interceptNextRequest('/billing/purchases', dropRequest);
    const purchase = await buyPlus(billing, account);

    await expect(phone.client.creditPurchase(purchase)).rejects.toThrow(
      OfflineError,
    );
    await waitUntil(() => billing.getPurchase()?.state === 'finished');

    expect(phone.session.account?.plan).toBe('plus');
  });

  test('an unfinished purchase is replayed at launch', async () => {
    const { billing, account, phone } = await createBuyer();
    await phone.connect();
    await buyPlus(billing, account);

    await phone.launch();
    await waitUntil(() => billing.getPurchase()?.state === 'finished');

    expect(phone.session.account?.plan).toBe('plus');
  });
});
