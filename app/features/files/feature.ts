import type { Feature } from '@app/navigation/Feature';

export const filesFeature: Feature = {
  screens: [],
};
