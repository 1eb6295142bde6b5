import type { Feature } from '@app/navigation/Feature';

import { ThingPickerScreen } from './screens/ThingPickerScreen';

export const thingsFeature: Feature = {
  screens: [
    {
      name: 'ThingPicker',
      component: ThingPickerScreen,
      presentation: 'modal',
    },
  ],
};
