import type { Feature } from '@app/navigation/Feature';

export const thingsFeature: Feature = {
  screens: [],
};
