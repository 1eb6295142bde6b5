import type { Feature } from '@app/navigation/Feature';

import { CameraScreen } from './screens/CameraScreen';

export const photosFeature: Feature = {
  screens: [
    { name: 'Camera', component: CameraScreen, presentation: 'fullScreen' },
  ],
};
