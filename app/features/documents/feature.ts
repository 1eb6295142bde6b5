import type { Feature } from '@app/navigation/Feature';

import { ContentsSheetScreen } from './screens/ContentsSheetScreen';
import { DocumentPreviewScreen } from './screens/DocumentPreviewScreen';
import { InsuranceReportScreen } from './screens/InsuranceReportScreen';
import { LabelsScreen } from './screens/LabelsScreen';
import { MissingEvidenceScreen } from './screens/MissingEvidenceScreen';

export const documentsFeature: Feature = {
  screens: [
    { name: 'Labels', component: LabelsScreen, presentation: 'modal' },
    {
      name: 'ContentsSheet',
      component: ContentsSheetScreen,
      presentation: 'modal',
    },
    {
      name: 'InsuranceReport',
      component: InsuranceReportScreen,
      presentation: 'modal',
    },
    {
      name: 'MissingEvidence',
      component: MissingEvidenceScreen,
      presentation: 'modal',
    },
    {
      name: 'DocumentPreview',
      component: DocumentPreviewScreen,
      presentation: 'modal',
    },
  ],
};
