import type { Feature } from '@app/navigation/Feature';

export const remindersFeature: Feature = {
  screens: [],
};
