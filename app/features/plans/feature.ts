import type { Feature } from '@app/navigation/Feature';

import { PlansScreen } from './screens/PlansScreen';

export const plansFeature: Feature = {
  screens: [{ name: 'Plans', component: PlansScreen, presentation: 'modal' }],
};
