import type { Feature } from '@app/navigation/Feature';

export const tagsFeature: Feature = {
  screens: [],
};
