import type { Feature } from '@app/navigation/Feature';

export const photosFeature: Feature = {
  screens: [],
};
