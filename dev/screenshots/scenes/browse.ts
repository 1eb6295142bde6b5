import {
  goBack,
  launchPhone,
  launchSample,
  openRoute,
  openThing,
  presentTag,
  saveForm,
  tapTab,
} from '../phoneSteps';
import type { Flow } from '../Scene';
import {
  chooseMenuItem,
  enterQuery,
  fillInput,
  tapControl,
  tapText,
  waitForText,
} from '../steps';
import { LONG_NAME } from './inputs';

export const BROWSE_FLOWS: Flow[] = [
  [
    { name: 'home-empty', steps: [launchPhone()] },
    { name: 'spaces-empty', steps: [tapTab('Spaces')] },
    { name: 'maintenance-empty', steps: [tapTab('Maintenance')] },
  ],
  [
    { name: 'home-cards', steps: [launchSample] },
    {
      name: 'home-selection',
      steps: [
        chooseMenuItem('Select Things'),
        tapControl(/^Violin,/, 'checkbox'),
      ],
    },
    {
      name: 'home-compact',
      steps: [
        tapControl('Done'),
        openRoute('DefaultView'),
        tapControl(/^Compact/, 'radio'),
        launchPhone(),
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
    {
      name: 'home-search',
      steps: [tapControl('Clear filters'), enterQuery('spring')],
    },
    {
      name: 'home-no-match',
      steps: [enterQuery('zeppelin'), waitForText(/^Nothing matches/)],
    },
    { name: 'spaces', steps: [tapTab('Spaces')] },
    { name: 'spaces-unassigned', steps: [tapControl(/^Not in a space/)] },
  ],
  [
    { name: 'detail', steps: [launchSample, openThing('Film camera')] },
    { name: 'detail-location', steps: [], scrollTo: 'Location' },
    { name: 'detail-end', steps: [], scrollTo: 'Tag' },
    { name: 'detail-photo', steps: [tapControl(/^Open photo 1/)] },
    {
      name: 'detail-no-photo',
      steps: [goBack, goBack, openThing('Cordless drill')],
    },
    { name: 'detail-container', steps: [goBack, openThing('Toolbox')] },
    { name: 'detail-menu', steps: [tapControl('More actions')] },
    {
      name: 'check-contents',
      steps: [
        tapControl('Check contents', 'menuitem'),
        tapControl(/^Claw hammer,/, 'checkbox'),
      ],
    },
    {
      name: 'check-contents-mislocated',
      steps: [
        tapControl('Scan tags or labels'),
        presentTag({ uid: '04A1B2C3D4E583', uris: [] }),
        waitForText(/^Film camera/),
      ],
    },
    { name: 'check-contents-missing', steps: [tapControl('Done')] },
  ],
  [
    { name: 'detail-space', steps: [launchSample, openThing('Garage')] },
    {
      name: 'detail-selection',
      steps: [
        chooseMenuItem('Select Things'),
        tapControl(/^Box A,/, 'checkbox'),
      ],
      scrollTo: 'Contains',
    },
    { name: 'detail-delete', steps: [tapControl('Delete')] },
    {
      name: 'detail-empty-container',
      steps: [
        launchPhone(),
        openRoute('ThingEditor', { kind: 'container' }),
        fillInput('Name', LONG_NAME),
        saveForm,
      ],
    },
    {
      name: 'long-text-spaces',
      steps: [
        tapControl('Move'),
        tapText('Attic'),
        tapControl('Done'),
        tapTab('Spaces'),
      ],
    },
  ],
];
