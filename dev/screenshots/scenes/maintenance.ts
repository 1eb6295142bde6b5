import { launchPhone, launchSample, openThing, tapTab } from '../phoneSteps';
import type { Flow } from '../Scene';
import { fillInput, pickFile, tapControl, tapText } from '../steps';
import { PDF_FILE } from './inputs';

export const MAINTENANCE_FLOWS: Flow[] = [
  [
    { name: 'maintenance', steps: [launchSample, tapTab('Maintenance')] },
    {
      name: 'maintenance-entry',
      steps: [tapControl('Log Replace light seals')],
    },
    {
      name: 'maintenance-entry-invalid',
      steps: [
        fillInput('Title', ''),
        fillInput('Cost', 'a lot'),
        tapControl('Save'),
      ],
    },
    {
      name: 'maintenance-pdf',
      steps: [
        launchPhone(),
        openThing('Violin'),
        pickFile('Add PDF', PDF_FILE),
        tapText(PDF_FILE.name),
      ],
    },
  ],
];
