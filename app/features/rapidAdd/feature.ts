import type { Feature } from '@app/navigation/Feature';

import { AddFromListScreen } from './screens/AddFromListScreen';
import { RapidAddScreen } from './screens/RapidAddScreen';

export const rapidAddFeature: Feature = {
  screens: [
    { name: 'RapidAdd', component: RapidAddScreen, presentation: 'modal' },
    {
      name: 'AddFromList',
      component: AddFromListScreen,
      presentation: 'modal',
    },
  ],
};
