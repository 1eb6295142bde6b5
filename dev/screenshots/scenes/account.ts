import { getSamplePicturePath } from '../../../test/e2e/support/phone';
import {
  editNotes,
  goBack,
  launch,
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
  fill,
  interceptRequests,
  requestCode,
  stopIntercepting,
  tap,
  waitForText,
} from '../steps';

export const ACCOUNT_FLOWS: Flow[] = [
  [
    {
      name: 'account-guest',
      steps: [launch(), tapTab('Settings'), tap(/^Account & Sync/)],
    },
    { name: 'sign-in', steps: [tap('Sign in')] },
    {
      name: 'sign-in-invalid',
      steps: [fill('Email', 'sam'), tap('Send code')],
    },
    {
      name: 'sign-in-code',
      steps: [
        createAccount({ hasHousehold: true }),
        requestCode,
        fill('Code', '4827'),
      ],
    },
    {
      name: 'sign-in-wrong-code',
      steps: [fill('Code', '000000'), waitForText(/^That code/)],
    },
    { name: 'account', steps: [enterCode, waitForText('Synced')] },
    { name: 'account-end', steps: [], scrollTo: 'Status' },
    { name: 'account-sign-out', steps: [tap('Sign out')] },
    {
      name: 'account-sign-out-download',
      steps: [tap('Keep data'), waitForText(/^Download \d+ files/)],
    },
    {
      name: 'account-offline',
      steps: [tap('Cancel'), switchAirplaneMode(true), waitForText('Offline')],
    },
    {
      name: 'account-settings',
      steps: [switchAirplaneMode(false), goBack, waitForText(/Synced$/)],
    },
    { name: 'account-delete', steps: [tap('Delete account')] },
  ],
  [
    {
      name: 'sync-blocked-upload',
      steps: [
        launch(),
        createAccount({ hasHousehold: true, usedMegabytes: 249 }),
        signIn,
        tap('Add Thing'),
        fill('Name', 'Spare telescope'),
        pickLargePhoto(getSamplePicturePath('telescope.jpg')),
        saveForm,
        goBack,
        waitForText('1 photo can’t upload'),
      ],
    },
    {
      name: 'account-blocked-upload',
      steps: [tapTab('Settings'), tap(/^Account & Sync/)],
    },
    { name: 'account-storage', steps: [tap('Free up space')] },
    {
      name: 'sync-error',
      steps: [
        interceptRequests('**/sync/p*', 500),
        goBack,
        tap('Sync now'),
        waitForText('Error'),
        tapTab('Things'),
      ],
    },
    {
      name: 'sync-expired',
      steps: [
        stopIntercepting,
        interceptRequests('**/sync/p*', 401),
        launch(),
        waitForText('You’ve been signed out'),
      ],
    },
  ],
  [
    {
      name: 'sync-conflict',
      steps: [
        launch(),
        createAccount({ hasHousehold: true }),
        signIn,
        switchAirplaneMode(true),
        editNotes('Violin', 'Needs a new bow'),
        editNotes('Radio', 'Hums when cold'),
        runOnSecondPhone(
          editNotes('Violin', 'Lent to the school'),
          openThing('Radio'),
          chooseMenuItem('Delete'),
          tap('Delete'),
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
        launch(),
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
        launch(),
        waitForText('Synced'),
        openThing('Violin'),
        waitForText('Try again'),
      ],
    },
    {
      name: 'sign-in-other-account',
      steps: [
        tapTab('Settings'),
        tap(/^Account & Sync/),
        tap('Sign out'),
        tap('Keep data'),
        tap('Continue without them'),
        tap('Sign in'),
        createAccount(),
        requestCode,
        enterCode,
        waitForText('Remove them'),
      ],
    },
  ],
];
