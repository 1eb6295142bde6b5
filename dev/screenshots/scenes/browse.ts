import {
  goBack,
  launch,
  launchSample,
  openRoute,
  openThing,
  presentTag,
  tapTab,
} from '../phoneSteps';
import type { Flow } from '../Scene';
import { chooseMenuItem, search, tap, tapText, waitForText } from '../steps';

export const BROWSE_FLOWS: Flow[] = [
  [
    { name: 'home-empty', steps: [launch()] },
    { name: 'spaces-empty', steps: [tapTab('Spaces')] },
    { name: 'maintenance-empty', steps: [tapTab('Maintenance')] },
  ],
  [
    { name: 'home-cards', steps: [launchSample] },
    {
      name: 'home-selection',
      steps: [chooseMenuItem('Select Things'), tap(/^Violin,/, 'checkbox')],
    },
    {
      name: 'home-compact',
      steps: [
        tap('Done'),
        openRoute('DefaultView'),
        tap(/^Compact/, 'radio'),
        launch(),
      ],
    },
    {
      name: 'home-filtered',
      steps: [
        chooseMenuItem('Space', /^Kind/),
        tapText('Tag linked'),
        waitForText('Clear filters'),
      ],
    },
    { name: 'home-search', steps: [tap('Clear filters'), search('spring')] },
    {
      name: 'home-no-match',
      steps: [search('zeppelin'), waitForText(/^Nothing matches/)],
    },
    { name: 'spaces', steps: [tapTab('Spaces')] },
    { name: 'spaces-unplaced', steps: [tap(/^Not in a space/)] },
  ],
  [
    { name: 'detail', steps: [launchSample, openThing('Film camera')] },
    { name: 'detail-location', steps: [], scrollTo: 'Location' },
    { name: 'detail-end', steps: [], scrollTo: 'Tag' },
    { name: 'detail-photo', steps: [tap(/^Open photo 1/)] },
    {
      name: 'detail-no-photo',
      steps: [goBack, goBack, openThing('Cordless drill')],
    },
    { name: 'detail-container', steps: [goBack, openThing('Toolbox')] },
    { name: 'detail-menu', steps: [tap('More actions')] },
    {
      name: 'check-contents',
      steps: [
        tap('Check contents', 'menuitem'),
        tap(/^Claw hammer,/, 'checkbox'),
      ],
    },
    {
      name: 'check-contents-stray',
      steps: [
        tap('Scan tags or labels'),
        presentTag({ uid: '04A1B2C3D4E583', uris: [] }),
        waitForText(/^Film camera/),
      ],
    },
  ],
];
