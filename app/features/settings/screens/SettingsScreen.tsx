import type { ReactElement } from 'react';

import { Screen } from '@app/components/screen/Screen';

import { PreferencesGroup } from '../components/PreferencesGroup';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <PreferencesGroup />
    </Screen>
  );
}
