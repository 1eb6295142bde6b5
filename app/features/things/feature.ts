import type { Feature } from '@app/navigation/Feature';

import { HomeScreen } from './screens/HomeScreen';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';
import { ThingDetailScreen } from './screens/ThingDetailScreen';
import { ThingPickerScreen } from './screens/ThingPickerScreen';

export const thingsFeature: Feature = {
  screens: [
    { name: 'Home', component: HomeScreen, presentation: 'tab' },
    {
      name: 'ThingDetail',
      component: ThingDetailScreen,
      presentation: 'push',
      options: { headerShown: false },
    },
    {
      name: 'PhotoViewer',
      component: PhotoViewerScreen,
      presentation: 'fullScreen',
      options: { animation: 'fade' },
    },
    {
      name: 'ThingPicker',
      component: ThingPickerScreen,
      presentation: 'modal',
    },
  ],
};
