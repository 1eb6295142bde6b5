import {
  ActionSheetIOS,
  Alert,
  type AlertButton,
  Platform,
} from 'react-native';

import type { DialogOptions, Dialogs } from '@app/services/Dialogs';

function getDismissLabel({
  actions = [],
  dismissLabel,
}: DialogOptions<string>): string {
  return dismissLabel ?? (actions.length > 0 ? 'Cancel' : 'OK');
}

function showAlert<Id extends string>(
  options: DialogOptions<Id>,
): Promise<Id | null> {
  const { title, message, actions = [] } = options;
  return new Promise(resolve => {
    const actionButtons = actions.map((action): AlertButton => ({
      text: action.label,
      style: action.isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(action.id),
    }));
    if (Platform.OS === 'android') {
      // The last button is the primary one, and no style marks a destructive one.
      actionButtons.reverse();
    }
    Alert.alert(
      title,
      message,
      [
        {
          text: getDismissLabel(options),
          style: 'cancel',
          onPress: () => resolve(null),
        },
        ...actionButtons,
      ],
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });
}

function showActionSheet<Id extends string>(
  options: DialogOptions<Id>,
): Promise<Id | null> {
  if (Platform.OS !== 'ios') {
    return showAlert(options);
  }
  const { title, message, actions = [] } = options;
  return new Promise(resolve => {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        message,
        options: [
          ...actions.map(action => action.label),
          getDismissLabel(options),
        ],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) =>
          action.isDestructive ? [index] : [],
        ),
      },
      buttonIndex => resolve(actions[buttonIndex]?.id ?? null),
    );
  });
}

export const dialogs: Dialogs = { showAlert, showActionSheet };
