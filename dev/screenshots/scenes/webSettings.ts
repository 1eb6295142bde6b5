import { getSampleThingId } from '../../sample/addHousehold';
import type { Flow } from '../Scene';
import {
  chooseMenuItem,
  getFixturePath,
  pickFile,
  tapControl,
  waitForText,
} from '../steps';
import { launchWeb, pressEscape, visitSignedIn } from '../webSteps';
import { AMBIGUOUS_CSV } from './inputs';

export const WEB_SETTINGS_FLOWS: Flow[] = [
  [
    {
      name: 'web-settings',
      steps: [launchWeb(), tapControl('Settings', 'link')],
    },
    { name: 'web-report', steps: [tapControl('Create report')] },
    { name: 'web-export', steps: [pressEscape, tapControl('Export ZIP')] },
    {
      name: 'web-restore',
      steps: [
        pressEscape,
        tapControl('Restore ZIP'),
        pickFile('Choose a backup', getFixturePath('version1/backup.zip')),
        waitForText('New'),
      ],
    },
    {
      name: 'web-import-columns',
      steps: [
        visitSignedIn('/settings'),
        tapControl('Import CSV'),
        pickFile('Choose a CSV file', AMBIGUOUS_CSV),
      ],
    },
    {
      name: 'web-import-preview',
      steps: [tapControl(/^April 3, 2024/, 'radio'), tapControl('Preview')],
    },
    {
      name: 'web-delete-account',
      steps: [visitSignedIn('/settings'), tapControl('Delete account')],
    },
    { name: 'web-storage', steps: [visitSignedIn('/settings/storage')] },
    {
      name: 'web-deleted',
      steps: [
        visitSignedIn(`/thing/${getSampleThingId('Violin')}`),
        chooseMenuItem('Delete'),
        tapControl('Delete'),
        tapControl('Settings', 'link'),
        tapControl('Open Recently deleted'),
      ],
    },
  ],
];
