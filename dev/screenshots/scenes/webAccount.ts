import { getSamplePicturePath } from '../../../test/e2e/support/phone';
import type { Flow } from '../Scene';
import {
  chooseMenuItem,
  createAccount,
  fillInput,
  interceptRequests,
  pickFile,
  requestCode,
  stopIntercepting,
  tapControl,
  waitForText,
} from '../steps';
import {
  editField,
  endSession,
  launchWeb,
  onOtherDevice,
  pressEscape,
  setSessionCookie,
  switchOffline,
  visitPath,
  visitSampleThing,
  visitSignedIn,
} from '../webSteps';
import { LONG_NAME } from './inputs';

export const WEB_ACCOUNT_FLOWS: Flow[] = [
  [
    { name: 'web-sign-in', steps: [visitPath('/'), waitForText('Send code')] },
    {
      name: 'web-sign-in-invalid',
      steps: [fillInput('Email', 'sam@'), tapControl('Send code')],
    },
    {
      name: 'web-sign-in-offline',
      steps: [
        switchOffline(true),
        fillInput('Email', 'sam@example.com'),
        tapControl('Send code'),
      ],
    },
    {
      name: 'web-sign-in-code',
      steps: [switchOffline(false), createAccount(), requestCode],
    },
    {
      name: 'web-sign-in-wrong-code',
      steps: [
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
      name: 'web-opening',
      steps: [
        interceptRequests('**/account', 'pending'),
        visitPath('/'),
        waitForText('Opening Holdall'),
      ],
    },
    {
      name: 'web-loading',
      steps: [
        stopIntercepting,
        interceptRequests('**/sync/p*', 'pending'),
        setSessionCookie,
        visitPath('/'),
        waitForText('Loading your Things'),
      ],
    },
    {
      name: 'web-load-failed',
      steps: [
        interceptRequests('**/sync/p*', 500),
        visitPath('/'),
        waitForText('Try again'),
      ],
    },
    {
      name: 'web-crash',
      steps: [
        interceptRequests('**/*.wasm', 'abort'),
        visitPath('/'),
        waitForText('Something went wrong'),
      ],
      isErrorExpected: true,
    },
  ],
  [
    { name: 'web-empty', steps: [launchWeb({})] },
    { name: 'web-maintenance-empty', steps: [visitSignedIn('/maintenance')] },
    { name: 'web-deleted-empty', steps: [visitSignedIn('/settings/deleted')] },
    { name: 'web-storage-empty', steps: [visitSignedIn('/settings/storage')] },
    { name: 'web-plans', steps: [visitSignedIn('/'), tapControl('Plans')] },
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
      name: 'web-sign-out-unsaved',
      steps: [tapControl('Settings', 'link'), tapControl('Sign out')],
    },
    {
      name: 'web-session-expired',
      steps: [
        pressEscape,
        endSession,
        switchOffline(false),
        waitForText('Send code'),
      ],
    },
  ],
  [
    {
      name: 'web-storage-full',
      steps: [
        launchWeb({ hasHousehold: true, usedMegabytes: 250 }),
        tapControl('Violin', 'link'),
        pickFile('Add photos', getSamplePicturePath('radio.jpg')),
        waitForText('Cloud storage is full'),
        tapControl('Close details'),
      ],
    },
  ],
  [
    {
      name: 'web-plans-plus',
      steps: [
        launchWeb({ hasHousehold: true, plan: 'plus' }),
        tapControl('Plans'),
      ],
    },
    {
      name: 'web-conflict',
      steps: [
        visitSampleThing('Violin'),
        switchOffline(true),
        editField('Name', 'Student violin'),
        onOtherDevice(
          visitSampleThing('Violin'),
          editField('Name', 'Concert violin'),
          waitForText(/^Saved/),
        ),
        switchOffline(false),
        waitForText(/edited on two devices$/),
      ],
    },
    {
      name: 'web-deleted-elsewhere',
      steps: [
        visitSampleThing('Telescope'),
        switchOffline(true),
        editField('Notes', 'Lens cap missing'),
        onOtherDevice(
          visitSampleThing('Telescope'),
          chooseMenuItem('Delete'),
          tapControl('Delete'),
          waitForText(/^Deleted/),
          waitForText('Synced'),
        ),

        switchOffline(false),
        waitForText('Discard'),
      ],
    },
    {
      name: 'web-sync-failed',
      steps: [
        tapControl('Restore'),
        interceptRequests('**/sync/p*', 500),
        editField('Serial', 'T-400'),
        waitForText('Try again'),
        tapControl('Close details'),
      ],
    },
  ],
];
