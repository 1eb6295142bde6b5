import type { Feature } from '@app/navigation/Feature';

export const checkContentsFeature: Feature = {
  screens: [],
};
