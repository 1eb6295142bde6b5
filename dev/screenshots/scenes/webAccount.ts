import type { Flow } from '../Scene';
import {
  createAccount,
  fillInput,
  interceptRequests,
  requestCode,
  stopIntercepting,
  tapControl,
  waitForText,
} from '../steps';
import {
  endSession,
  launchWeb,
  pressEscape,
  setSessionCookie,
  switchOffline,
  visitPath,
} from '../webSteps';
import { LONG_NAME } from './inputs';

export const WEB_ACCOUNT_FLOWS: Flow[] = [
  [
    { name: 'web-sign-in', steps: [visitPath('/'), waitForText('Send code')] },
    {
      name: 'web-sign-in-wrong-code',
      steps: [
        createAccount(),
        requestCode,
        fillInput('Code', '000000'),
        tapControl('Sign in'),
        waitForText(/^That code/),
      ],
    },
    {
      name: 'web-unreachable',
      steps: [
        interceptRequests('**/account', 'abort'),
        visitPath('/'),
        waitForText('Try again'),
      ],
    },
    {
      name: 'web-loading',
      steps: [
        stopIntercepting,
        interceptRequests('**/sync/p*', 'pending'),
        setSessionCookie,
        visitPath('/'),
      ],
    },
  ],
  [
    { name: 'web-empty', steps: [launchWeb({})] },
    { name: 'web-plans', steps: [tapControl('Plans')] },
    {
      name: 'web-offline',
      steps: [
        pressEscape,
        switchOffline(true),
        tapControl('Add a Thing'),
        fillInput('Name', LONG_NAME),
        tapControl('Save'),
        waitForText(/not saved yet/),
      ],
    },
    {
      name: 'web-session-expired',
      steps: [endSession, switchOffline(false), waitForText('Send code')],
    },
  ],
];
