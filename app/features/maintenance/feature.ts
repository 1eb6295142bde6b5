import type { Feature } from '@app/navigation/Feature';

import { EntryEditorScreen } from './screens/EntryEditorScreen';
import { MaintenanceScreen } from './screens/MaintenanceScreen';

export const maintenanceFeature: Feature = {
  screens: [
    { name: 'Maintenance', component: MaintenanceScreen, presentation: 'tab' },
    {
      name: 'EntryEditor',
      component: EntryEditorScreen,
      presentation: 'modal',
    },
  ],
};
