import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { SwitchRow } from '@app/components/list/SwitchRow';
import { useAction } from '@app/hooks/useAction';
import { usePreferences, useUpdatePreferences } from '@app/redux/hooks';
import { useServices } from '@app/services/useServices';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** The switch is on only while reminders can really appear. */
export function RemindersRow(): ReactElement {
  const { dialogs, links } = useServices();
  const { areRemindersEnabled } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { permission, requestPermission } = useNotificationPermission();

  async function offerSystemSettings(): Promise<void> {
    const choice = await dialogs.showAlert({
      title: 'Notifications are off',
      message: 'To get reminders, allow notifications for Holdall in Settings.',
      actions: [{ id: 'open', label: 'Open Settings' }],
    });
    if (choice === 'open') {
      await links.openAppSettings();
    }
  }

  const setReminders = useAction(async (isOn: boolean) => {
    updatePreferences({ areRemindersEnabled: isOn });
    if (isOn && permission !== 'granted') {
      await (permission === 'denied'
        ? offerSystemSettings()
        : requestPermission());
    }
  }, 'Couldn’t turn on reminders');

  return (
    <SwitchRow
      title="Reminders"
      subtitle={
        permission === 'denied'
          ? 'Notifications are off for Holdall'
          : 'Due dates and ending warranties'
      }
      leading={<IconTile icon="bell-outline" color="yellow" size={32} />}
      isOn={areRemindersEnabled && permission === 'granted'}
      onChange={setReminders.runAction}
    />
  );
}
