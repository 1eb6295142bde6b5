import type { Feature } from '@app/navigation/Feature';

import { PdfViewerScreen } from './screens/PdfViewerScreen';

export const filesFeature: Feature = {
  screens: [
    { name: 'PdfViewer', component: PdfViewerScreen, presentation: 'modal' },
  ],
};
