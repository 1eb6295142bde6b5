import type { Feature } from '@app/navigation/Feature';

import { AboutScreen } from './screens/AboutScreen';
import { CurrencyPickerScreen } from './screens/CurrencyPickerScreen';
import { DefaultViewScreen } from './screens/DefaultViewScreen';
import { LicenseScreen } from './screens/LicenseScreen';
import { LicensesScreen } from './screens/LicensesScreen';
import { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';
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
    {
      name: 'RecentlyDeleted',
      component: RecentlyDeletedScreen,
      presentation: 'push',
      options: { title: 'Recently deleted' },
    },
    {
      name: 'About',
      component: AboutScreen,
      presentation: 'push',
      options: { title: 'About' },
    },
    {
      name: 'Licenses',
      component: LicensesScreen,
      presentation: 'push',
      options: { title: 'Licenses' },
    },
    {
      name: 'License',
      component: LicenseScreen,
      presentation: 'push',
      options: { title: 'License' },
    },
  ],
};
