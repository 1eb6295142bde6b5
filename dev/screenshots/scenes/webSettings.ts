import type { Flow } from '../Scene';
import {
  chooseMenuItem,
  getFixturePath,
  pickFile,
  tapControl,
  waitForText,
} from '../steps';
import {
  launchWeb,
  pressEscape,
  visitSampleThing,
  visitSignedIn,
} from '../webSteps';
import { AMBIGUOUS_CSV, PDF_FILE } from './inputs';

export const WEB_SETTINGS_FLOWS: Flow[] = [
  [
    {
      name: 'web-settings',
      steps: [launchWeb(), tapControl('Settings', 'link')],
    },
    { name: 'web-settings-about', steps: [], scrollTo: 'About' },
    { name: 'web-report', steps: [tapControl('Create report')] },
    { name: 'web-export', steps: [pressEscape, tapControl('Export ZIP')] },
    {
      name: 'web-export-done',
      steps: [tapControl('Export backup'), waitForText('Your backup is ready')],
    },
    {
      name: 'web-restore-invalid',
      steps: [
        tapControl('Done'),
        tapControl('Restore ZIP'),
        pickFile('Choose a backup', PDF_FILE),
      ],
    },
    {
      name: 'web-restore',
      steps: [
        pickFile('Choose a backup', getFixturePath('version1/backup.zip')),
        waitForText('New'),
      ],
    },
    {
      name: 'web-import',
      steps: [visitSignedIn('/settings'), tapControl('Import CSV')],
    },
    {
      name: 'web-import-columns',
      steps: [pickFile('Choose a CSV file', AMBIGUOUS_CSV)],
    },
    {
      name: 'web-import-preview',
      steps: [tapControl(/^April 3, 2024/, 'radio'), tapControl('Preview')],
    },
    {
      name: 'web-import-done',
      steps: [tapControl(/^Import \d/), waitForText('Import complete')],
    },
    {
      name: 'web-delete-account',
      steps: [tapControl('Done'), tapControl('Delete account')],
    },
    { name: 'web-storage', steps: [visitSignedIn('/settings/storage')] },
    {
      name: 'web-deleted',
      steps: [
        visitSampleThing('Violin'),
        chooseMenuItem('Delete'),
        tapControl('Delete'),
        tapControl('Settings', 'link'),
        tapControl('Open Recently deleted'),
      ],
    },
  ],
];
