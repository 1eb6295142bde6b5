import type { Feature } from '@app/navigation/Feature';

import { CheckContentsScreen } from './screens/CheckContentsScreen';

export const checkContentsFeature: Feature = {
  screens: [
    {
      name: 'CheckContents',
      component: CheckContentsScreen,
      presentation: 'modal',
    },
  ],
};
