import { goBack, launchPhone, launchSample, openRoute } from '../phoneSteps';
import type { Flow, Step } from '../Scene';
import {
  createAccount,
  enterCode,
  getFixturePath,
  interceptRequests,
  pickFile,
  requestCode,
  stopIntercepting,
  tapControl,
  waitForText,
} from '../steps';
import { AMBIGUOUS_CSV } from './inputs';

/** iOS has no such choice: it opens its share sheet. */
const saveToAndroidDevice: Step = async context =>
  context.platform === 'android' && tapControl('Save to device')(context);

export const TRANSFER_FLOWS: Flow[] = [
  [
    { name: 'export', steps: [launchSample, openRoute('Export')] },
    {
      name: 'export-ready',
      steps: [tapControl('Export backup'), waitForText('Your backup is ready')],
    },
    { name: 'export-saved', steps: [saveToAndroidDevice] },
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
    {
      name: 'restore-unchanged',
      steps: [
        tapControl('Done'),
        openRoute('RestoreBackup'),
        pickFile('Choose a backup', getFixturePath('version1/backup.zip')),
        waitForText('Nothing to restore'),
      ],
    },
    { name: 'import', steps: [tapControl('Done'), openRoute('ImportCsv')] },
    {
      name: 'import-invalid',
      steps: [
        pickFile('Choose a CSV file', getFixturePath('version1/backup.zip')),
      ],
    },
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
    {
      name: 'import-undone',
      steps: [tapControl('Undo'), waitForText('Import undone')],
    },
  ],
  [
    { name: 'export-empty', steps: [launchPhone(), openRoute('Export')] },
    { name: 'export-csv-empty', steps: [goBack, openRoute('ExportCsv')] },
    {
      name: 'export-first-sync',
      steps: [
        goBack,
        createAccount({ hasHousehold: true }),
        interceptRequests('**/sync/p*', 'pending'),
        openRoute('SignIn'),
        requestCode,
        enterCode,
        waitForText('Loading your Things…'),
        openRoute('Export'),
      ],
      scrollTo: 'Your Things are still arriving',
    },
    {
      name: 'export-progress',
      steps: [
        stopIntercepting,
        interceptRequests('**/media/**', 'pending'),
        launchPhone(),
        waitForText('Synced'),
        openRoute('Export'),
        tapControl('Export backup'),
        waitForText('Stop'),
      ],
    },
    {
      name: 'export-missing-files',
      steps: [
        stopIntercepting,
        interceptRequests('**/media/**', 'abort'),
        launchPhone(),
        openRoute('Export'),
        tapControl('Export backup'),
        waitForText('Some files are missing'),
      ],
    },
  ],
];
