import {
  addBooks,
  evaluateScript,
  goBack,
  launchPhone,
  openRoute,
  signIn,
  switchAirplaneMode,
  tapTab,
} from '../phoneSteps';
import type { Flow } from '../Scene';
import {
  createAccount,
  fillInput,
  getFixturePath,
  interceptRequests,
  pickFile,
  stopIntercepting,
  tapControl,
  waitForText,
} from '../steps';

export const PLAN_FLOWS: Flow[] = [
  [
    { name: 'plans-guest', steps: [launchPhone(), openRoute('Plans')] },
    {
      name: 'plans-loading',
      steps: [
        launchPhone(),
        evaluateScript(() => (window.preview.billing.outcome = 'slow')),
        openRoute('Plans'),
      ],
    },
    {
      name: 'plans-store-unreachable',
      steps: [
        launchPhone(),
        evaluateScript(() => (window.preview.billing.outcome = 'unreachable')),
        openRoute('Plans'),
        waitForText('Can’t reach the store'),
      ],
      scrollTo: 'Can’t reach the store',
    },
    {
      name: 'plans',
      steps: [launchPhone(), createAccount(), signIn, openRoute('Plans')],
    },
    {
      name: 'plans-nothing-to-restore',
      steps: [tapControl('Restore purchases')],
      scrollTo: 'No subscription to restore',
    },
    {
      name: 'plans-failed',
      steps: [
        evaluateScript(() => (window.preview.billing.outcome = 'fails')),
        tapControl(/^Get Plus/),
      ],
      scrollTo: /^The store couldn’t/,
    },
    {
      name: 'plans-pending',
      steps: [
        evaluateScript(() => (window.preview.billing.outcome = 'pending')),
        tapControl(/^Get Plus/),
      ],
      scrollTo: /^Your purchase is waiting/,
    },
    {
      name: 'plans-plus',
      steps: [
        evaluateScript(() => (window.preview.billing.outcome = 'succeeds')),
        tapControl(/^Get Plus/),
        waitForText('Welcome to Holdall Plus'),
        launchPhone(),
        openRoute('Plans'),
      ],
    },
    { name: 'plans-plus-account', steps: [goBack, openRoute('Account')] },
    {
      name: 'plans-plus-delete-account',
      steps: [goBack, openRoute('DeleteAccount')],
    },
  ],
  [
    {
      name: 'plans-credited-later',
      steps: [
        launchPhone(),
        createAccount(),
        signIn,
        interceptRequests('**/billing/purchases', 503),
        openRoute('Plans'),
        tapControl(/^Get Plus/),
        waitForText('Your purchase went through'),
      ],
      scrollTo: 'Your purchase went through',
    },
    {
      name: 'plans-credited',
      steps: [
        switchAirplaneMode(true),
        stopIntercepting,
        switchAirplaneMode(false),
        waitForText('Welcome to Holdall Plus'),
      ],
    },
  ],
  [
    { name: 'limit-home', steps: [launchPhone(), addBooks(50)] },
    { name: 'limit-settings', steps: [launchPhone(), tapTab('Settings')] },
    {
      name: 'limit-plans',
      steps: [
        launchPhone(),
        tapControl('Add Thing'),
        fillInput('Name', 'Drill'),
        tapControl('Save'),
        waitForText('Room for everything'),
      ],
    },
    { name: 'limit-editor', steps: [tapControl('Close')] },
    {
      name: 'limit-import',
      steps: [
        launchPhone(),
        openRoute('ImportCsv'),
        pickFile('Choose a CSV file', getFixturePath('csv/spreadsheet.csv')),
        tapControl('Preview'),
      ],
    },
    {
      name: 'limit-restore',
      steps: [
        launchPhone(),
        openRoute('RestoreBackup'),
        pickFile('Choose a backup', getFixturePath('version1/backup.zip')),
        waitForText('Not everything fits'),
      ],
    },
  ],
];
