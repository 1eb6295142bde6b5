import {
  evaluateScript,
  goBack,
  launchPhone,
  launchSample,
  openRoute,
  openThing,
  tapTab,
} from '../phoneSteps';
import type { Flow } from '../Scene';
import { chooseMenuItem, enterQuery, tapControl, waitForText } from '../steps';

export const SETTINGS_FLOWS: Flow[] = [
  [
    { name: 'settings', steps: [launchSample, tapTab('Settings')] },
    {
      name: 'settings-reminders-denied',
      steps: [
        evaluateScript(
          () => (window.preview.notifications.promptAnswer = 'denied'),
        ),
        tapControl('Reminders', 'switch'),
      ],
      scrollTo: 'Reminders',
    },
    { name: 'settings-end', steps: [], scrollTo: 'About' },
    { name: 'settings-default-view', steps: [tapControl(/^Default view/)] },
    { name: 'settings-currency', steps: [goBack, tapControl(/^Currency/)] },
    { name: 'settings-currency-no-match', steps: [enterQuery('doubloon')] },
    { name: 'settings-about', steps: [goBack, tapControl(/^About/)] },
    { name: 'settings-licenses', steps: [tapControl(/^Open-source/)] },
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
        launchPhone(),
        openThing('Violin'),
        chooseMenuItem('Delete'),
        tapControl('Delete'),
        waitForText('Undo'),
      ],
    },
    {
      name: 'deleted-thing',
      steps: [
        openThing('Lawn mower'),
        chooseMenuItem('Delete'),
        tapControl('Delete'),
        waitForText(/Lawn mower.* deleted|Deleted.*Lawn mower/),
        launchPhone(),
        openThing('Violin'),
      ],
    },
    {
      name: 'deleted-list',
      steps: [goBack, tapTab('Settings'), tapControl(/^Recently deleted/)],
    },
    { name: 'deleted-purge', steps: [tapControl('Delete all permanently')] },
  ],
];
