import type { Feature } from '@app/navigation/Feature';

import { OnboardingScreen } from './screens/OnboardingScreen';

export const onboardingFeature: Feature = {
  screens: [
    {
      name: 'Onboarding',
      component: OnboardingScreen,
      presentation: 'fullScreen',
    },
  ],
};
