import {
  addBooks,
  evaluate,
  goBack,
  launch,
  openRoute,
  signIn,
} from '../phoneSteps';
import type { Flow } from '../Scene';
import {
  createAccount,
  fill,
  getFixturePath,
  pickFile,
  tap,
  waitForText,
} from '../steps';

export const PLAN_FLOWS: Flow[] = [
  [
    { name: 'plans-guest', steps: [launch(), openRoute('Plans')] },
    {
      name: 'plans-loading',
      steps: [
        launch(),
        evaluate(() => (window.preview.billing.outcome = 'slow')),
        openRoute('Plans'),
      ],
    },
    {
      name: 'plans-store-unreachable',
      steps: [
        launch(),
        evaluate(() => (window.preview.billing.outcome = 'unreachable')),
        openRoute('Plans'),
        waitForText('Can’t reach the store'),
      ],
    },
    {
      name: 'plans',
      steps: [launch(), createAccount(), signIn, openRoute('Plans')],
    },
    {
      name: 'plans-nothing-to-restore',
      steps: [tap('Restore purchases')],
      scrollTo: 'No subscription to restore',
    },
    {
      name: 'plans-failed',
      steps: [
        evaluate(() => (window.preview.billing.outcome = 'fails')),
        tap(/^Get Plus/),
      ],
      scrollTo: /^The store couldn’t/,
    },
    {
      name: 'plans-pending',
      steps: [
        evaluate(() => (window.preview.billing.outcome = 'pending')),
        tap(/^Get Plus/),
      ],
      scrollTo: /^Your purchase is waiting/,
    },
    {
      name: 'plans-plus',
      steps: [
        evaluate(() => (window.preview.billing.outcome = 'succeeds')),
        tap(/^Get Plus/),
        waitForText('Welcome to Holdall Plus'),
        openRoute('Plans'),
      ],
    },
    {
      name: 'plans-plus-delete-account',
      steps: [goBack, openRoute('DeleteAccount')],
    },
  ],
  [
    { name: 'limit-home', steps: [launch(), addBooks(50)] },
    {
      name: 'limit-plans',
      steps: [
        tap('Add Thing'),
        fill('Name', 'Drill'),
        tap('Save'),
        waitForText('Room for everything'),
      ],
    },
    { name: 'limit-editor', steps: [tap('Close')] },
    {
      name: 'limit-import',
      steps: [
        launch(),
        openRoute('ImportCsv'),
        pickFile('Choose a CSV file', getFixturePath('csv/spreadsheet.csv')),
        tap('Preview'),
      ],
    },
  ],
];
