import type { Feature } from '@app/navigation/Feature';

import { SpacesScreen } from './screens/SpacesScreen';
import { UnassignedThingsScreen } from './screens/UnassignedThingsScreen';

export const spacesFeature: Feature = {
  screens: [
    { name: 'Spaces', component: SpacesScreen, presentation: 'tab' },
    {
      name: 'UnassignedThings',
      component: UnassignedThingsScreen,
      presentation: 'push',
      options: { title: 'Not in a space' },
    },
  ],
};
