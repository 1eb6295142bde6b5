import type { Flow } from '../Scene';
import {
  createAccount,
  fill,
  interceptRequests,
  requestCode,
  stopIntercepting,
  tap,
  waitForText,
} from '../steps';
import {
  endSession,
  launchWeb,
  pressEscape,
  setSessionCookie,
  switchOffline,
  visit,
} from '../webSteps';
import { LONG_NAME } from './inputs';

export const WEB_ACCOUNT_FLOWS: Flow[] = [
  [
    { name: 'web-sign-in', steps: [visit('/'), waitForText('Send code')] },
    {
      name: 'web-sign-in-wrong-code',
      steps: [
        createAccount(),
        requestCode,
        fill('Code', '000000'),
        tap('Sign in'),
        waitForText(/^That code/),
      ],
    },
    {
      name: 'web-unreachable',
      steps: [
        interceptRequests('**/account', 'abort'),
        visit('/'),
        waitForText('Try again'),
      ],
    },
    {
      name: 'web-loading',
      steps: [
        stopIntercepting,
        interceptRequests('**/sync/p*', 'pending'),
        setSessionCookie,
        visit('/'),
      ],
    },
  ],
  [
    { name: 'web-empty', steps: [launchWeb({})] },
    { name: 'web-plans', steps: [tap('Plans')] },
    {
      name: 'web-offline',
      steps: [
        pressEscape,
        switchOffline(true),
        tap('Add a Thing'),
        fill('Name', LONG_NAME),
        tap('Save'),
        waitForText(/not saved yet/),
      ],
    },
    {
      name: 'web-session-expired',
      steps: [endSession, switchOffline(false), waitForText('Send code')],
    },
  ],
];
