import { expect, type Page } from '@playwright/test';

import { signInPhone } from './support/account';
import { saveEditor } from './support/editor';
import {
  fillField,
  getControl,
  getSamplePicturePath,
  getText,
  launchPhone,
  pickFiles,
  setAirplaneMode,
  tapControl,
} from './support/phone';
import {
  editThing,
  getDetailPanel,
  getSyncStatus,
  getThingLink,
  launchWeb,
  openThing,
  searchThings,
  test,
} from './support/web';

/** Opens the sample Violin on the web, and signs the phone in to the same account. */
async function launchBothApps(web: Page, phone: Page) {
  const [email] = await Promise.all([launchWeb(web), launchPhone(phone)]);
  await signInPhone(phone, email);
  await openThing(web, 'Violin');
}

async function editViolinOnPhone(phone: Page, label: string, text: string) {
  await tapControl(phone, /^Violin,/);
  await tapControl(phone, 'Edit');
  await fillField(phone, label, text);
  await saveEditor(phone);
  await phone.evaluate(() => window.preview.navigation.goBack());
}

test('acceptance 10: an edit in airplane mode syncs on reconnection and shows on the web', async ({
  web,
  page: phone,
}) => {
  await launchBothApps(web, phone);
  await setAirplaneMode(phone, true);
  await editViolinOnPhone(phone, 'Name', 'Violin with bow');
  await expect(getText(phone, 'Offline')).toBeVisible();
  await phone.route('**/sync/push', async route => {
    await expect(getText(phone, 'Syncing')).toBeVisible();
    await route.continue();
  });

  await setAirplaneMode(phone, false);

  await expect(getText(phone, 'Synced')).toBeVisible();
  await expect(getThingLink(web, 'Violin with bow')).toBeVisible();
  await expect(getControl(web, 'Violin with bow', 'heading')).toBeVisible();
});

test('an edit on the web reaches the phone', async ({ web, page: phone }) => {
  await launchBothApps(web, phone);

  await editThing(web, 'Name', 'Fiddle');

  await expect(getText(web, 'Saved “Fiddle”')).toBeVisible();
  await expect(getText(phone, 'Fiddle')).toBeVisible();
});

test('the focus stays on its Thing when a change from the phone reorders the list', async ({
  web,
  page: phone,
}) => {
  await launchBothApps(web, phone);
  await searchThings(web, 'o');
  await getThingLink(web, 'Toolbox').focus();

  await editViolinOnPhone(phone, 'Name', 'Viola');

  await expect(getThingLink(web, 'Viola')).toBeVisible();
  await expect(getThingLink(web, 'Toolbox')).toBeFocused();
});

test('a change from the phone leaves an open web form alone, and both edits are kept', async ({
  web,
  page: phone,
}) => {
  await launchBothApps(web, phone);
  await tapControl(web, 'Edit');
  await fillField(web, 'Notes', 'Needs new strings');

  await editViolinOnPhone(phone, 'Serial', 'VN-1907');

  await expect(getText(web, 'VN-1907')).toBeVisible();
  await expect(getControl(web, 'Notes', 'textbox')).toHaveValue(
    'Needs new strings',
  );
  await expect(getControl(web, 'Notes', 'textbox')).toBeFocused();
  await tapControl(web, 'Save');
  await expect(getDetailPanel(web)).toContainText('Needs new strings');
  await expect(getDetailPanel(web)).toContainText('VN-1907');
});

test('the web shows the edit that lost a conflict, and restores it', async ({
  web,
  page: phone,
}) => {
  await launchBothApps(web, phone);
  await web.context().setOffline(true);
  await editThing(web, 'Name', 'Violin from the web');
  await editViolinOnPhone(phone, 'Name', 'Violin from the phone');
  await expect(getText(phone, 'Synced')).toBeVisible();
  await web.context().setOffline(false);
  await expect(
    getText(web, '“Violin from the phone” was edited on two devices'),
  ).toBeVisible();

  await tapControl(web, 'Restore');

  await expect(getControl(web, 'Violin from the web', 'heading')).toBeVisible();
  await expect(getText(phone, 'Violin from the web')).toBeVisible();
});

test('an offline edit is reported as unsaved, and is saved on reconnection', async ({
  web,
}) => {
  await launchWeb(web);
  await openThing(web, 'Violin');
  await web.context().setOffline(true);

  await editThing(web, 'Name', 'Violin and case');

  await expect(web.getByText('1 change not saved yet')).toBeVisible();
  await expect(web.getByText('Saved “')).toBeHidden();
  await web.context().setOffline(false);
  await expect(getSyncStatus(web)).toHaveText('Synced');
  await web.reload();
  await expect(getThingLink(web, 'Violin and case')).toBeVisible();
});

test('closing the tab with an unsaved edit asks first', async ({ web }) => {
  await launchWeb(web);
  await openThing(web, 'Violin');
  await web.context().setOffline(true);
  await editThing(web, 'Name', 'Violin and case');
  await expect(web.getByText('1 change not saved yet')).toBeVisible();

  const [dialog] = await Promise.all([
    web.waitForEvent('dialog'),
    web.close({ runBeforeUnload: true }),
  ]);

  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
});

test('the arrow keys continue from the focused Thing after a sync reorders the list', async ({
  web,
  page: phone,
}) => {
  await launchBothApps(web, phone);
  await searchThings(web, '');
  await getThingLink(web, 'Film camera').focus();
  await editViolinOnPhone(phone, 'Name', 'Fiddle');
  await expect(getThingLink(web, 'Fiddle')).toBeVisible();

  await web.keyboard.press('ArrowDown');

  await expect(getThingLink(web, 'Mantel clock')).toBeFocused();
});

test('a photo that the quota blocks is not reported as synced', async ({
  web,
}) => {
  await launchWeb(web, { hasHousehold: true, usedMegabytes: 250 });
  await openThing(web, 'Violin');

  await pickFiles(web, 'Add photos', getSamplePicturePath('radio.jpg'));

  await expect(getSyncStatus(web)).toHaveText('Not all saved');
});

test('the warning about an unsaved edit stays while its retry runs', async ({
  web,
}) => {
  await launchWeb(web);
  await openThing(web, 'Violin');
  await web.route('**/sync/push', route => route.abort());
  await editThing(web, 'Name', 'Fiddle');
  await getControl(web, 'Try again').waitFor();

  await web.route('**/sync/push', () => {});

  await expect(getSyncStatus(web)).toHaveText('Syncing');
  await expect(web.getByRole('alert')).toContainText('1 change not saved yet');
});
