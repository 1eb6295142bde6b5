import type { Feature } from '@app/navigation/Feature';

export const onboardingFeature: Feature = {
  screens: [],
};
