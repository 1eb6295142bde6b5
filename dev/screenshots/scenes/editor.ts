import { getSamplePicturePath } from '../../../test/e2e/support/phone';
import { getSampleThingId } from '../../sample/addHousehold';
import {
  evaluate,
  goBack,
  launch,
  launchSample,
  openRoute,
  saveForm,
} from '../phoneSteps';
import type { Flow } from '../Scene';
import { fill, pickFile, tap, tapText, waitForText } from '../steps';
import { LONG_NAME, LONG_TEXT, PDF_FILE } from './inputs';

export const EDITOR_FLOWS: Flow[] = [
  [
    {
      name: 'editor',
      steps: [
        launchSample,
        openRoute('ThingEditor', { thingId: getSampleThingId('Film camera') }),
      ],
    },
    { name: 'editor-purchase', steps: [], scrollTo: 'Clear' },
    { name: 'editor-icon', steps: [tap('Choose icon')] },
    { name: 'editor-parent', steps: [goBack, tap(/^Inside/)] },
    { name: 'editor-date', steps: [goBack, tap(/^Purchase date/)] },
    {
      name: 'move-cycle',
      steps: [
        launch(),
        openRoute('MoveThings', { thingIds: [getSampleThingId('Garage')] }),
        tapText('Box A'),
      ],
    },
    { name: 'move-new-space', steps: [tap('New space')] },
  ],
  [
    { name: 'editor-new', steps: [launch(), tap('Add Thing')] },
    {
      name: 'editor-invalid',
      steps: [fill('Quantity', '0'), tap('Save')],
      scrollTo: 'Container',
    },
    {
      name: 'editor-location-denied',
      steps: [
        evaluate(() => (window.preview.geolocation.status = 'denied')),
        tap('Save current GPS position'),
      ],
      scrollTo: /^Location access is off/,
    },
    {
      name: 'editor-location-failed',
      steps: [
        evaluate(() => (window.preview.geolocation.status = 'failed')),
        tap('Save current GPS position'),
      ],
      scrollTo: /get a position/,
    },
    { name: 'editor-discard', steps: [tap('Cancel')] },
    {
      name: 'long-text-editor',
      steps: [
        tap('Keep editing'),
        fill('Name', LONG_NAME),
        fill('Quantity', '1200'),
        fill('Description', LONG_TEXT),
        fill('Place name', LONG_NAME),
        fill('Value each', '12345.67'),
      ],
      scrollTo: 'Container',
    },
    { name: 'long-text-detail', steps: [saveForm] },
    {
      name: 'long-text-facts',
      steps: [pickFile('Add PDF', PDF_FILE)],
      scrollTo: 'Location',
    },
    { name: 'long-text-home', steps: [goBack] },
    {
      name: 'editor-disk-full',
      steps: [
        tap('Add Thing'),
        evaluate(() => (window.preview.disk.isFull = true)),
        pickFile('Library', getSamplePicturePath('violin.jpg')),
        waitForText(/out of storage/),
      ],
    },
  ],
  [
    { name: 'camera', steps: [launch(), openRoute('Camera', { maxCount: 3 })] },
    {
      name: 'rapid-add',
      steps: [
        goBack,
        openRoute('RapidAdd', { parentId: null }),
        tap('Take photo'),
        fill('Name', 'Awl'),
        tap('Next'),
        waitForText('1 added'),
      ],
    },
    {
      name: 'rapid-add-list',
      steps: [
        tap('Paste a list'),
        fill('Names, one a line', 'Chisel\nClamp\nMallet'),
      ],
    },
    {
      name: 'camera-denied',
      steps: [
        launch(),
        evaluate(() => (window.preview.camera.access = 'denied')),
        openRoute('Camera', { maxCount: 3 }),
      ],
    },
  ],
];
