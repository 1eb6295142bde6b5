import { PRINT_ROUTE } from '../../pdf/printRoute.mts';
import { getSampleThingId } from '../../sample/addHousehold';
import { goBack, launchPhone, launchSample, openRoute } from '../phoneSteps';
import type { Flow } from '../Scene';
import {
  fillInput,
  interceptRequests,
  stopIntercepting,
  tapControl,
  waitForText,
} from '../steps';

export const DOCUMENT_FLOWS: Flow[] = [
  [
    {
      name: 'report-empty',
      steps: [launchPhone(), openRoute('InsuranceReport')],
    },
    { name: 'labels-empty', steps: [goBack, openRoute('Labels')] },
    { name: 'labels', steps: [launchSample, openRoute('Labels')] },
    {
      name: 'labels-invalid',
      steps: [
        fillInput('Start at label', '99'),
        waitForText(/^Enter a number/),
      ],
    },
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
    {
      name: 'report-progress',
      steps: [
        interceptRequests(`**${PRINT_ROUTE}`, 'pending'),
        tapControl('Create PDF'),
        waitForText('Creating the PDF…'),
      ],
    },
    {
      name: 'report-failed',
      steps: [
        stopIntercepting,
        interceptRequests(`**${PRINT_ROUTE}`, 500),
        launchPhone(),
        openRoute('InsuranceReport'),
        tapControl('Create PDF'),
        waitForText('Couldn’t create the PDF'),
      ],
    },
    {
      name: 'report-missing-evidence',
      steps: [tapControl('OK'), tapControl(/^No receipt/)],
    },
  ],
];
