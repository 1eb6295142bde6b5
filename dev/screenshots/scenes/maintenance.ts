import { launch, launchSample, openThing, tapTab } from '../phoneSteps';
import type { Flow } from '../Scene';
import { fill, pickFile, tap, tapText } from '../steps';
import { PDF_FILE } from './inputs';

export const MAINTENANCE_FLOWS: Flow[] = [
  [
    { name: 'maintenance', steps: [launchSample, tapTab('Maintenance')] },
    { name: 'maintenance-entry', steps: [tap('Log Replace light seals')] },
    {
      name: 'maintenance-entry-invalid',
      steps: [fill('Title', ''), fill('Cost', 'a lot'), tap('Save')],
    },
    {
      name: 'maintenance-pdf',
      steps: [
        launch(),
        openThing('Violin'),
        pickFile('Add PDF', PDF_FILE),
        tapText(PDF_FILE.name),
      ],
    },
  ],
];
