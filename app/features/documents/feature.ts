import type { Feature } from '@app/navigation/Feature';

export const documentsFeature: Feature = {
  screens: [],
};
