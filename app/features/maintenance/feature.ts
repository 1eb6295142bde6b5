import type { Feature } from '@app/navigation/Feature';

export const maintenanceFeature: Feature = {
  screens: [],
};
