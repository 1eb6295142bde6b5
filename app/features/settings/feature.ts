import type { Feature } from '@app/navigation/Feature';

export const settingsFeature: Feature = {
  screens: [],
};
