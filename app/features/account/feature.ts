import type { Feature } from '@app/navigation/Feature';

export const accountFeature: Feature = {
  screens: [],
};
