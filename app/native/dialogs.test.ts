import { ActionSheetIOS, Alert } from 'react-native';

import { setPlatform } from '@test/native/platform';

import { dialogs } from './dialogs';

const alert = jest.spyOn(Alert, 'alert').mockImplementation();
const showActionSheet = jest
  .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
  .mockImplementation();

const OPTIONS = {
  title: 'Delete Box A?',
  actions: [
    { id: 'move', label: 'Move contents' },
    { id: 'delete', label: 'Delete', isDestructive: true },
  ],
};

test('an alert lists Cancel first and resolves with the pressed action', async () => {
  const result = dialogs.showAlert(OPTIONS);
  const buttons = alert.mock.lastCall?.[2];

  buttons?.[2]?.onPress?.();

  expect(await result).toBe('delete');
  expect(buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Move contents', style: 'default' },
    { text: 'Delete', style: 'destructive' },
  ]);
});

test('an Android alert has the first action in the primary position', () => {
  setPlatform('android');

  void dialogs.showAlert(OPTIONS);

  expect(alert.mock.lastCall?.[2]?.at(-1)?.text).toBe('Move contents');
});

test('an alert without actions has one OK button', () => {
  void dialogs.showAlert({ title: 'Saved' });

  expect(alert.mock.lastCall?.[2]).toMatchObject([{ text: 'OK' }]);
});

test("Android's back button resolves an alert with null", async () => {
  const result = dialogs.showAlert(OPTIONS);

  alert.mock.lastCall?.[3]?.onDismiss?.();

  expect(await result).toBeNull();
});

test.each([
  [0, 'move'],
  [2, null],
])(
  'button %i of an iOS action sheet resolves with %p',
  async (buttonIndex, expected) => {
    setPlatform('ios');
    const result = dialogs.showActionSheet(OPTIONS);

    showActionSheet.mock.lastCall?.[1](buttonIndex);

    expect(await result).toBe(expected);
    expect(showActionSheet.mock.lastCall?.[0]).toMatchObject({
      cancelButtonIndex: 2,
      destructiveButtonIndex: [1],
    });
  },
);

test('an action sheet is an alert on Android', () => {
  setPlatform('android');

  void dialogs.showActionSheet(OPTIONS);

  expect(alert.mock.lastCall?.[0]).toBe('Delete Box A?');
});
