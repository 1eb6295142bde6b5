import axios, { type AxiosAdapter } from 'axios';

import { OfflineError } from '@data/api/ApiError';
import { addThing } from '@test/support/testInventory';

import { addPdf } from './support/edits';
import { setUpServer, waitUntil } from './support/setUpServer';

const { createAccount, createDevice, getDevApi } = setUpServer();

/** Returns a function that opens a tab. All tabs share one cookie, as in a browser. */
function createBrowser() {
  let cookie = '';
  const adapter: AxiosAdapter = async request => {
    request.headers.set({ Cookie: cookie, Origin: getDevApi().url });
    const response = await axios.getAdapter('http')(request);
    cookie = response.headers['set-cookie']?.[0]?.split(';')[0] ?? cookie;
    return response;
  };
  return () => createDevice({ keychain: null, adapter });
}

async function createSignedInTab() {
  const openTab = createBrowser();
  const account = await createAccount();
  const tab = await openTab();
  await tab.signIn(account);
  return { account, openTab, tab };
}

test('a new tab resumes the session from the cookie and loads the inventory', async () => {
  const { openTab, tab } = await createSignedInTab();
  await addThing(tab.inventory, 'Tent');
  await tab.sync();

  const secondTab = await openTab();

  expect(secondTab.session.status).toBe('signedIn');
  expect(secondTab.thingNames).toEqual(['Tent']);
});

test('an edit is saved once the server has it and its file', async () => {
  const { tab } = await createSignedInTab();
  await tab.connect();

  const tent = await addThing(tab.inventory, 'Tent');
  await addPdf(tab, tent.id);

  expect(await tab.client.waitUntilSaved(tent.id)).toBe(true);
  expect(tab.session.account?.storageUsedBytes).toBe(100);
});

test('an edit made offline is kept and reported as not saved', async () => {
  const { tab } = await createSignedInTab();

  const tent = await addThing(tab.inventory, 'Tent');

  expect(await tab.client.waitUntilSaved(tent.id)).toBe(false);
  expect(tab.state).toMatchObject({ status: 'offline', unsyncedCount: 1 });
});

test('an edit outlives an expired session', async () => {
  const { account, openTab, tab } = await createSignedInTab();
  await (await openTab()).client.signOut('wipe');
  await addThing(tab.inventory, 'Tent');
  await tab.sync();
  await waitUntil(() => tab.session.status === 'expired');

  await tab.signIn(account);

  expect((await openTab()).thingNames).toEqual(['Tent']);
});

test('a tab sends nothing to the account that another tab signed in to', async () => {
  const { openTab, tab } = await createSignedInTab();
  const otherTab = await openTab();
  await otherTab.signIn(await createAccount());
  await addThing(tab.inventory, 'Tent');

  await tab.sync();
  await waitUntil(() => tab.session.status === 'expired');
  await otherTab.sync();

  expect(otherTab.thingNames).toEqual([]);
});

test('signing out offline fails, because the cookie would stay valid', async () => {
  const { tab } = await createSignedInTab();

  await expect(tab.client.signOut('wipe')).rejects.toThrow(OfflineError);

  expect(tab.session.status).toBe('signedIn');
});
