import { AppState } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { NotificationPermission } from '@app/services/Notifications';
import { wipeInventory } from '@data/account/ownership';
import { deleteEntry } from '@data/maintenance/entryRepository';
import { SCHEDULE_URL } from '@data/reminders/planReminders';
import { createTestServices } from '@test/support/createTestServices';
import { createDueMower, getDateFromToday } from '@test/support/maintenance';
import { pressControl, pressTab, renderApp } from '@test/support/renderApp';
import { addThing } from '@test/support/testInventory';

async function launchWithDueMower(permission: NotificationPermission) {
  const { inventory, entryId } = await createDueMower(5);
  const services = createTestServices(inventory);
  const { notifications } = services;
  notifications.permission = permission;
  const app = await renderApp({ inventory, services });

  function waitForReminderCount(count: number) {
    return waitFor(() => expect(notifications.scheduled).toHaveLength(count));
  }

  await waitForReminderCount(permission === 'granted' ? 1 : 0);
  return { ...app, notifications, entryId, waitForReminderCount };
}

async function setSwitch(isOn: boolean) {
  await pressTab('Settings');
  const toggle = await screen.findByRole('switch', {
    name: 'Reminders',
    checked: !isOn,
  });
  await act(async () => {
    fireEvent.press(toggle);
  });
}

test('neither the launch nor an edit without a date asks for permission', async () => {
  const { inventory, notifications } = await launchWithDueMower('undetermined');

  await act(() => addThing(inventory, 'Vase'));

  expect(notifications.requestCount).toBe(0);
});

test('setting a warranty date asks for permission, then schedules', async () => {
  const { inventory, notifications, waitForReminderCount } =
    await launchWithDueMower('undetermined');

  await act(() =>
    addThing(inventory, 'Drill', { warrantyEndDate: getDateFromToday(100) }),
  );

  await waitForReminderCount(3);
  expect(notifications.requestCount).toBe(1);
});

test('deleting an entry cancels its reminder', async () => {
  const { inventory, entryId, waitForReminderCount } =
    await launchWithDueMower('granted');

  await act(() => deleteEntry(inventory, entryId));

  await waitForReminderCount(0);
});

test('a wipe cancels every reminder', async () => {
  const { inventory, waitForReminderCount } =
    await launchWithDueMower('granted');

  await act(() => wipeInventory(inventory));

  await waitForReminderCount(0);
});

test('a permission given in the system settings takes effect on foreground', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { notifications, waitForReminderCount } =
    await launchWithDueMower('denied');
  await pressTab('Settings');
  await screen.findByText('Notifications are off for Holdall');
  notifications.permission = 'granted';

  await act(async () =>
    addListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  await waitForReminderCount(1);
});

test('turning the switch off cancels every reminder', async () => {
  const { waitForReminderCount } = await launchWithDueMower('granted');

  await setSwitch(false);

  await waitForReminderCount(0);
});

test('turning the switch on asks for permission, then schedules', async () => {
  const { waitForReminderCount } = await launchWithDueMower('undetermined');

  await setSwitch(true);

  await waitForReminderCount(1);
});

test('after a denial, the switch leads to the system settings', async () => {
  const { services } = await launchWithDueMower('denied');
  const openAppSettings = jest.spyOn(services.links, 'openAppSettings');
  await setSwitch(true);

  await pressControl('Open Settings');

  expect(openAppSettings).toHaveBeenCalled();
});

test('a summary reminder opens the Maintenance tab', async () => {
  const { services } = await launchWithDueMower('granted');

  await act(async () => services.links.receiveUrl(SCHEDULE_URL));

  expect(await screen.findByText('1 upcoming')).toBeOnTheScreen();
});
