import { getSampleThingId } from '../../sample/addHousehold';
import { goBack, launch, launchSample, openRoute } from '../phoneSteps';
import type { Flow } from '../Scene';
import { tap, waitForText } from '../steps';

export const DOCUMENT_FLOWS: Flow[] = [
  [
    { name: 'report-empty', steps: [launch(), openRoute('InsuranceReport')] },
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
      steps: [tap('Create PDF'), waitForText('Share')],
    },
    { name: 'report', steps: [launch(), openRoute('InsuranceReport')] },
    { name: 'report-missing-evidence', steps: [tap(/^No receipt/)] },
  ],
];
