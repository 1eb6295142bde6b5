import type { Feature } from '@app/navigation/Feature';

import { SpacesScreen } from './screens/SpacesScreen';
import { UnplacedThingsScreen } from './screens/UnplacedThingsScreen';

export const spacesFeature: Feature = {
  screens: [
    { name: 'Spaces', component: SpacesScreen, presentation: 'tab' },
    {
      name: 'UnplacedThings',
      component: UnplacedThingsScreen,
      presentation: 'push',
      options: { title: 'Not in a space' },
    },
  ],
};
