import type { Feature } from '@app/navigation/Feature';

import { ExportCsvScreen } from './screens/ExportCsvScreen';
import { ExportScreen } from './screens/ExportScreen';
import { ImportCsvScreen } from './screens/ImportCsvScreen';
import { RestoreBackupScreen } from './screens/RestoreBackupScreen';

export const transferFeature: Feature = {
  screens: [
    { name: 'Export', component: ExportScreen, presentation: 'modal' },
    {
      name: 'RestoreBackup',
      component: RestoreBackupScreen,
      presentation: 'modal',
    },
    { name: 'ImportCsv', component: ImportCsvScreen, presentation: 'modal' },
    { name: 'ExportCsv', component: ExportCsvScreen, presentation: 'modal' },
  ],
};
