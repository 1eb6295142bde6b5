import { getSamplePicturePath } from '../../../test/e2e/support/phone';
import {
  addBooks,
  editNotes,
  goBack,
  launchPhone,
  openRoute,
  openThing,
  pickLargePhoto,
  runOnSecondPhone,
  saveForm,
  signIn,
  switchAirplaneMode,
  tapTab,
} from '../phoneSteps';
import type { Flow } from '../Scene';
import {
  chooseMenuItem,
  createAccount,
  enterCode,
  fillInput,
  interceptRequests,
  requestCode,
  stopIntercepting,
  tapControl,
  waitForText,
} from '../steps';

export const ACCOUNT_FLOWS: Flow[] = [
  [
    {
      name: 'account-guest',
      steps: [launchPhone(), tapTab('Settings'), tapControl(/^Account & Sync/)],
    },
    { name: 'sign-in', steps: [tapControl('Sign in')] },
    {
      name: 'sign-in-invalid',
      steps: [fillInput('Email', 'sam'), tapControl('Send code')],
    },
    {
      name: 'sign-in-offline',
      steps: [
        switchAirplaneMode(true),
        fillInput('Email', 'sam@example.com'),
        tapControl('Send code'),
        waitForText(/^Can’t reach/),
      ],
    },
    {
      name: 'sign-in-code',
      steps: [
        switchAirplaneMode(false),
        createAccount({ hasHousehold: true }),
        requestCode,
        fillInput('Code', '4827'),
      ],
    },
    {
      name: 'sign-in-wrong-code',
      steps: [fillInput('Code', '000000'), waitForText(/^That code/)],
    },
    { name: 'account', steps: [enterCode, waitForText('Synced')] },
    { name: 'account-end', steps: [], scrollTo: 'Status' },
    { name: 'account-sign-out', steps: [tapControl('Sign out')] },
    {
      name: 'account-sign-out-download',
      steps: [tapControl('Keep data'), waitForText(/^Download \d+ files/)],
    },
    {
      name: 'account-downloading',
      steps: [
        interceptRequests('**/media/**', 'pending'),
        tapControl('Download'),
        waitForText('Cancel download'),
      ],
      scrollTo: 'Downloading',
    },
    {
      name: 'account-offline',
      steps: [
        stopIntercepting,
        launchPhone(),
        tapTab('Settings'),
        tapControl(/^Account & Sync/),
        waitForText('Synced'),
        switchAirplaneMode(true),
        waitForText('Offline'),
      ],
      scrollTo: 'Status',
    },
    {
      name: 'account-settings',
      steps: [switchAirplaneMode(false), goBack, waitForText(/Synced$/)],
    },
    { name: 'account-delete', steps: [tapControl('Delete account')] },
  ],
  [
    {
      name: 'sync-blocked-upload',
      steps: [
        launchPhone(),
        createAccount({ hasHousehold: true, usedMegabytes: 249 }),
        signIn,
        tapControl('Add Thing'),
        fillInput('Name', 'Spare telescope'),
        pickLargePhoto(getSamplePicturePath('telescope.jpg')),
        saveForm,
        goBack,
        waitForText('1 photo can’t upload'),
      ],
    },
    {
      name: 'account-blocked-upload',
      steps: [tapTab('Settings'), tapControl(/^Account & Sync/)],
    },
    { name: 'account-storage', steps: [tapControl('Free up space')] },
    {
      name: 'account-storage-delete',
      steps: [tapControl('Delete Manual 1.pdf')],
    },
    {
      name: 'sync-error',
      steps: [
        tapControl('Cancel'),
        interceptRequests('**/sync/p*', 500),
        goBack,
        tapControl('Sync now'),
        waitForText('Error'),
        tapTab('Things'),
      ],
    },
    {
      name: 'sync-expired',
      steps: [
        stopIntercepting,
        interceptRequests('**/sync/p*', 401),
        launchPhone(),
        waitForText('You’ve been signed out'),
      ],
    },
  ],
  [
    {
      name: 'sync-conflict',
      steps: [
        launchPhone(),
        createAccount({ hasHousehold: true }),
        signIn,
        switchAirplaneMode(true),
        editNotes('Violin', 'Needs a new bow'),
        editNotes('Radio', 'Hums when cold'),
        runOnSecondPhone(
          editNotes('Violin', 'Lent to the school'),
          openThing('Radio'),
          chooseMenuItem('Delete'),
          tapControl('Delete'),
          waitForText('Synced'),
        ),
        switchAirplaneMode(false),
        waitForText(/edited on two devices$/),
      ],
    },
    {
      name: 'sync-conflict-detail',
      steps: [openThing('Violin')],
      scrollTo: 'Edited on two devices',
    },
  ],
  [
    {
      name: 'sync-loading',
      steps: [
        launchPhone(),
        createAccount({ hasHousehold: true }),
        interceptRequests('**/sync/p*', 'pending'),
        openRoute('SignIn'),
        requestCode,
        enterCode,
        waitForText('Loading your Things…'),
      ],
    },
    {
      name: 'sync-photo-offline',
      steps: [
        stopIntercepting,
        interceptRequests('**/media/**', 'abort'),
        launchPhone(),
        waitForText('Synced'),
        openThing('Violin'),
        waitForText('Try again'),
      ],
    },
    {
      name: 'sign-in-other-account',
      steps: [
        tapTab('Settings'),
        tapControl(/^Account & Sync/),
        tapControl('Sign out'),
        tapControl('Keep data'),
        tapControl('Continue without them'),
        tapControl('Sign in'),
        createAccount(),
        requestCode,
        enterCode,
        waitForText('Remove them'),
      ],
    },
  ],
  [
    {
      name: 'account-storage-empty',
      steps: [launchPhone(), createAccount(), signIn, openRoute('FreeUpSpace')],
    },
    {
      name: 'account-sign-out-unsynced',
      steps: [
        goBack,
        interceptRequests('**/sync/p*', 'abort'),
        addBooks(2),
        launchPhone(),
        openRoute('Account'),
        tapControl('Sign out'),
        tapControl('Remove data'),
        waitForText('Remove anyway'),
      ],
    },
    {
      name: 'account-error',
      steps: [
        stopIntercepting,
        interceptRequests('**/sync/p*', 500),
        launchPhone(),
        openRoute('Account'),
        waitForText('Error'),
      ],
      scrollTo: 'Status',
    },
  ],
  [
    {
      name: 'sync-blocked-things',
      steps: [
        launchPhone(),
        addBooks(40),
        launchPhone(),
        createAccount({ hasHousehold: true }),
        signIn,
        waitForText('Upgrade'),
      ],
    },
  ],
];
