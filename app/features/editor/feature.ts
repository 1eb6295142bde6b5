import type { Feature } from '@app/navigation/Feature';

export const editorFeature: Feature = {
  screens: [],
};
