import { goBack, launch, launchSample, openRoute } from '../phoneSteps';
import type { Flow } from '../Scene';
import { getFixturePath, pickFile, tap, waitForText } from '../steps';
import { AMBIGUOUS_CSV } from './inputs';

export const TRANSFER_FLOWS: Flow[] = [
  [
    { name: 'export', steps: [launchSample, openRoute('Export')] },
    {
      name: 'export-ready',
      steps: [tap('Export backup'), waitForText('Your backup is ready')],
    },
    { name: 'export-csv', steps: [goBack, openRoute('ExportCsv')] },
  ],
  [
    { name: 'restore', steps: [launch(), openRoute('RestoreBackup')] },
    {
      name: 'restore-invalid',
      steps: [pickFile('Choose a backup', getFixturePath('csv/sortly.csv'))],
    },
    {
      name: 'restore-summary',
      steps: [
        pickFile('Choose a backup', getFixturePath('version1/backup.zip')),
        waitForText('In this backup'),
      ],
    },
    {
      name: 'restore-done',
      steps: [tap('Restore'), waitForText('Backup restored')],
    },
    { name: 'import', steps: [tap('Done'), openRoute('ImportCsv')] },
    {
      name: 'import-columns',
      steps: [pickFile('Choose a CSV file', AMBIGUOUS_CSV)],
    },
    {
      name: 'import-preview',
      steps: [tap(/^April 3, 2024/, 'radio'), tap('Preview')],
    },
    { name: 'import-done', steps: [tap(/^Import \d/), waitForText('Done')] },
  ],
];
