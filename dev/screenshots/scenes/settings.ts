import {
  evaluate,
  goBack,
  launch,
  launchSample,
  openRoute,
  openThing,
  tapTab,
} from '../phoneSteps';
import type { Flow } from '../Scene';
import { chooseMenuItem, tap, waitForText } from '../steps';

export const SETTINGS_FLOWS: Flow[] = [
  [
    { name: 'settings', steps: [launchSample, tapTab('Settings')] },
    {
      name: 'settings-reminders-denied',
      steps: [
        evaluate(() => (window.preview.notifications.promptAnswer = 'denied')),
        tap('Reminders', 'switch'),
      ],
    },
    { name: 'settings-end', steps: [], scrollTo: 'About' },
    { name: 'settings-default-view', steps: [tap(/^Default view/)] },
    { name: 'settings-currency', steps: [goBack, tap(/^Currency/)] },
    { name: 'settings-about', steps: [goBack, tap(/^About/)] },
    { name: 'settings-licenses', steps: [tap(/^Open-source/)] },
    {
      name: 'settings-license',
      steps: [openRoute('License', { packageName: 'react' })],
    },
  ],
  [
    {
      name: 'deleted-empty',
      steps: [launchSample, openRoute('RecentlyDeleted')],
    },
    {
      name: 'deleted-confirmation',
      steps: [goBack, openThing('Toolbox'), chooseMenuItem('Delete')],
    },
    {
      name: 'deleted-undo',
      steps: [
        launch(),
        openThing('Violin'),
        chooseMenuItem('Delete'),
        tap('Delete'),
        waitForText('Undo'),
      ],
    },
    {
      name: 'deleted-thing',
      steps: [
        openThing('Lawn mower'),
        chooseMenuItem('Delete'),
        tap('Delete'),
        waitForText(/Lawn mower.* deleted|Deleted.*Lawn mower/),
        launch(),
        openThing('Violin'),
      ],
    },
    {
      name: 'deleted-list',
      steps: [goBack, tapTab('Settings'), tap(/^Recently deleted/)],
    },
  ],
];
