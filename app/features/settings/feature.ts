import type { Feature } from '@app/navigation/Feature';

import { CurrencyPickerScreen } from './screens/CurrencyPickerScreen';
import { DefaultViewScreen } from './screens/DefaultViewScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsFeature: Feature = {
  screens: [
    { name: 'Settings', component: SettingsScreen, presentation: 'tab' },
    {
      name: 'DefaultView',
      component: DefaultViewScreen,
      presentation: 'push',
      options: { title: 'Default view' },
    },
    {
      name: 'CurrencyPicker',
      component: CurrencyPickerScreen,
      presentation: 'modal',
    },
  ],
};
