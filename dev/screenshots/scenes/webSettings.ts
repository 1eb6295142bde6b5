import { getSampleThingId } from '../../sample/addHousehold';
import type { Flow } from '../Scene';
import {
  chooseMenuItem,
  getFixturePath,
  pickFile,
  tap,
  waitForText,
} from '../steps';
import { launchWeb, pressEscape, visitSignedIn } from '../webSteps';
import { AMBIGUOUS_CSV } from './inputs';

export const WEB_SETTINGS_FLOWS: Flow[] = [
  [
    { name: 'web-settings', steps: [launchWeb(), tap('Settings', 'link')] },
    { name: 'web-report', steps: [tap('Create report')] },
    { name: 'web-export', steps: [pressEscape, tap('Export ZIP')] },
    {
      name: 'web-restore',
      steps: [
        pressEscape,
        tap('Restore ZIP'),
        pickFile('Choose a backup', getFixturePath('version1/backup.zip')),
        waitForText('New'),
      ],
    },
    {
      name: 'web-import-columns',
      steps: [
        visitSignedIn('/settings'),
        tap('Import CSV'),
        pickFile('Choose a CSV file', AMBIGUOUS_CSV),
      ],
    },
    {
      name: 'web-import-preview',
      steps: [tap(/^April 3, 2024/, 'radio'), tap('Preview')],
    },
    {
      name: 'web-delete-account',
      steps: [visitSignedIn('/settings'), tap('Delete account')],
    },
    { name: 'web-storage', steps: [visitSignedIn('/settings/storage')] },
    {
      name: 'web-deleted',
      steps: [
        visitSignedIn(`/thing/${getSampleThingId('Violin')}`),
        chooseMenuItem('Delete'),
        tap('Delete'),
        tap('Settings', 'link'),
        tap('Open Recently deleted'),
      ],
    },
  ],
];
