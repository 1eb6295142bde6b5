import { getSampleThingId } from '../../sample/addHousehold';
import { goBack, launchPhone, launchSample, openRoute } from '../phoneSteps';
import type { Flow } from '../Scene';
import { tapControl, waitForText } from '../steps';

export const DOCUMENT_FLOWS: Flow[] = [
  [
    {
      name: 'report-empty',
      steps: [launchPhone(), openRoute('InsuranceReport')],
    },
    { name: 'labels', steps: [launchSample, openRoute('Labels')] },
    {
      name: 'contents-sheet',
      steps: [
        goBack,
        openRoute('ContentsSheet', { thingId: getSampleThingId('Toolbox') }),
      ],
    },
    {
      name: 'contents-sheet-pdf',
      steps: [tapControl('Create PDF'), waitForText('Share')],
    },
    { name: 'report', steps: [launchPhone(), openRoute('InsuranceReport')] },
    { name: 'report-missing-evidence', steps: [tapControl(/^No receipt/)] },
  ],
];
