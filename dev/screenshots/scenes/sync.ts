import {
  editNotes,
  launchPhone,
  launchSample,
  openRoute,
  openThing,
  runOnSecondPhone,
  signIn,
  tapTab,
} from '../phoneSteps';
import type { Flow, Step } from '../Scene';
import {
  createAccount,
  enterCode,
  fillInput,
  interceptRequests,
  joinSteps,
  requestCode,
  tapControl,
  waitForText,
} from '../steps';

const startFirstSync = joinSteps(openRoute('SignIn'), requestCode, enterCode);

const openAccount = joinSteps(
  tapTab('Settings'),
  tapControl(/^Account & Sync/),
);

/** Lets `count` uploads finish, and leaves the next one pending. */
function blockUploadsAfter(count: number): Step {
  return joinSteps(interceptRequests('**/media', 'pending'), ({ page }) =>
    page.route('**/media', route => route.continue(), { times: count }),
  );
}

/** Marks the first page of a pull as incomplete, and leaves the second one pending. */
const blockSecondPull = joinSteps(
  interceptRequests('**/sync/pull*', 'pending'),
  ({ page }) =>
    page.route(
      '**/sync/pull*',
      async route => {
        const response = await route.fetch();
        const json = { ...(await response.json()), hasMore: true };
        await route.fulfill({ response, json });
      },
      { times: 1 },
    ),
);

export const SYNC_FLOWS: Flow[] = [
  [
    {
      name: 'sync-autosave-outdated',
      steps: [
        launchPhone(),
        createAccount({ hasHousehold: true }),
        signIn,
        openThing('Violin'),
        tapControl('Edit'),
        fillInput('Notes', 'Needs a new bow'),
        runOnSecondPhone(
          editNotes('Violin', 'Lent to the school'),
          waitForText('Synced'),
        ),
        launchPhone(),
        waitForText(/^It has changed since/),
      ],
    },
  ],
  [
    {
      name: 'sync-progress',
      steps: [
        launchSample,
        createAccount(),
        blockUploadsAfter(7),
        startFirstSync,
        waitForText(/^Uploaded 7 of/),
      ],
    },
    { name: 'sync-progress-account', steps: [openAccount], scrollTo: 'Status' },
  ],
  [
    {
      name: 'sync-progress-pull',
      steps: [
        launchPhone(),
        createAccount({ hasHousehold: true }),
        blockSecondPull,
        startFirstSync,
        waitForText(/^Received \d+ records/),
      ],
    },
  ],
  [
    {
      name: 'sync-refused',
      steps: [
        launchPhone(),
        createAccount({ hasHousehold: true }),
        signIn,
        interceptRequests('**/sync/push', 422),
        editNotes('Violin', 'Needs a new bow'),
        editNotes('Film projector', 'The lamp flickers'),
        waitForText(/^2 changes couldn’t/),
      ],
    },
    {
      name: 'sync-refused-account',
      steps: [openAccount],
      scrollTo: 'Couldn’t sync',
    },
  ],
];
