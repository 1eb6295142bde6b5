import type { Feature } from '@app/navigation/Feature';

export const selectionFeature: Feature = {
  screens: [],
};
