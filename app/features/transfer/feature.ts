import type { Feature } from '@app/navigation/Feature';

export const transferFeature: Feature = {
  screens: [],
};
