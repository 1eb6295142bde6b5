import type { Feature } from '@app/navigation/Feature';

export const plansFeature: Feature = {
  screens: [],
};
