import type { Feature } from '@app/navigation/Feature';

import { RestoredEditorScreen } from './screens/RestoredEditorScreen';

export const autosaveFeature: Feature = {
  screens: [
    {
      name: 'RestoredEditor',
      component: RestoredEditorScreen,
      presentation: 'modal',
    },
  ],
};
