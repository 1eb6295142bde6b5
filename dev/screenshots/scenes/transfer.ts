import { goBack, launchPhone, launchSample, openRoute } from '../phoneSteps';
import type { Flow } from '../Scene';
import { getFixturePath, pickFile, tapControl, waitForText } from '../steps';
import { AMBIGUOUS_CSV } from './inputs';

export const TRANSFER_FLOWS: Flow[] = [
  [
    { name: 'export', steps: [launchSample, openRoute('Export')] },
    {
      name: 'export-ready',
      steps: [tapControl('Export backup'), waitForText('Your backup is ready')],
    },
    { name: 'export-csv', steps: [goBack, openRoute('ExportCsv')] },
  ],
  [
    { name: 'restore', steps: [launchPhone(), openRoute('RestoreBackup')] },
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
      steps: [tapControl('Restore'), waitForText('Backup restored')],
    },
    { name: 'import', steps: [tapControl('Done'), openRoute('ImportCsv')] },
    {
      name: 'import-columns',
      steps: [pickFile('Choose a CSV file', AMBIGUOUS_CSV)],
    },
    {
      name: 'import-preview',
      steps: [tapControl(/^April 3, 2024/, 'radio'), tapControl('Preview')],
    },
    {
      name: 'import-done',
      steps: [tapControl(/^Import \d/), waitForText('Done')],
    },
  ],
];
