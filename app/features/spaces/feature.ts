import type { Feature } from '@app/navigation/Feature';

export const spacesFeature: Feature = {
  screens: [],
};
