import type { Feature } from '@app/navigation/Feature';

export const rapidAddFeature: Feature = {
  screens: [],
};
