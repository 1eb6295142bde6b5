import { randomUUID } from 'node:crypto';

import { LIMITS } from '@data/records/limits';

import {
  getControl,
  getSamplePicturePath,
} from '../../../test/e2e/support/phone';
import { getSampleThingId } from '../../sample/addHousehold';
import {
  evaluateScript,
  goBack,
  launchPhone,
  launchSample,
  listBookNames,
  openRoute,
  saveForm,
} from '../phoneSteps';
import type { Flow } from '../Scene';
import {
  enterQuery,
  fillInput,
  pickFile,
  tapControl,
  tapText,
  waitForText,
} from '../steps';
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
    { name: 'editor-icon', steps: [tapControl('Choose icon')] },
    { name: 'editor-icon-no-match', steps: [enterQuery('zeppelin')] },
    { name: 'editor-parent', steps: [goBack, tapControl(/^Inside/)] },
    { name: 'editor-parent-no-match', steps: [enterQuery('Shed')] },
    {
      name: 'editor-date',
      steps: [goBack, tapControl(/^Purchase date/)],
      scrollTo: 'Purchase date',
    },
    {
      name: 'move-cycle',
      steps: [
        launchPhone(),
        openRoute('MoveThings', { thingIds: [getSampleThingId('Garage')] }),
        tapText('Box A'),
      ],
    },
    { name: 'move-new-space', steps: [tapControl('New space')] },
  ],
  [
    { name: 'editor-new', steps: [launchPhone(), tapControl('Add Thing')] },
    {
      name: 'editor-invalid',
      steps: [fillInput('Quantity', '0'), tapControl('Save')],
      scrollTo: 'Library',
    },
    {
      name: 'editor-location-denied',
      steps: [
        evaluateScript(() => (window.preview.geolocation.status = 'denied')),
        tapControl('Save current GPS position'),
      ],
      scrollTo: /^Location access is off/,
    },
    {
      name: 'editor-location-failed',
      steps: [
        evaluateScript(() => (window.preview.geolocation.status = 'failed')),
        tapControl('Save current GPS position'),
      ],
      scrollTo: /get a position/,
    },
    { name: 'editor-discard', steps: [tapControl('Cancel')] },
    {
      name: 'long-text-editor',
      steps: [
        tapControl('Keep editing'),
        fillInput('Name', LONG_NAME),
        fillInput('Quantity', '1200'),
        fillInput('Description', LONG_TEXT),
        fillInput('Place name', LONG_NAME),
        fillInput('Value each', '12345.67'),
      ],
      scrollTo: 'Library',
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
        tapControl('Add Thing'),
        evaluateScript(() => (window.preview.disk.isFull = true)),
        pickFile('Library', getSamplePicturePath('violin.jpg')),
        waitForText(/out of storage/),
      ],
    },
  ],
  [
    {
      name: 'autosave',
      steps: [
        launchSample,
        tapControl('Add Thing'),
        fillInput('Name', 'Student violin'),
        pickFile('Library', getSamplePicturePath('violin.jpg')),
        ({ page }) => getControl(page, 'Remove photo 1').waitFor(),
        tapControl('Camera'),
        tapControl('Take photo'),
        waitForText('Use photo'),
        launchPhone(),
      ],
    },
    { name: 'autosave-editor', steps: [tapControl('Continue')] },
    {
      name: 'camera-captured',
      steps: [
        tapControl('Camera'),
        tapControl('Take photo'),
        waitForText('Use photo'),
      ],
    },
  ],
  [
    {
      name: 'editor-deleted',
      steps: [
        launchPhone(),
        openRoute('ThingEditor', { thingId: randomUUID() }),
      ],
    },
    {
      name: 'editor-photo-limit',
      steps: [
        goBack,
        tapControl('Add Thing'),
        pickFile(
          'Library',
          Array(LIMITS.photoCount).fill(
            getSamplePicturePath('claw-hammer.jpg'),
          ),
        ),
        ({ page }) =>
          getControl(page, `Remove photo ${LIMITS.photoCount}`).waitFor({
            timeout: 60_000,
          }),
        tapControl('Camera'),
      ],
    },
  ],
  [
    {
      name: 'camera',
      steps: [launchPhone(), openRoute('Camera', { maxCount: 3 })],
    },
    {
      name: 'rapid-add',
      steps: [
        goBack,
        openRoute('RapidAdd', { parentId: null }),
        tapControl('Take photo'),
        fillInput('Name', 'Awl'),
        tapControl('Next'),
        waitForText('1 added'),
      ],
    },
    {
      name: 'rapid-add-list',
      steps: [
        tapControl('Paste a list'),
        fillInput('Names, one a line', 'Chisel\nClamp\nMallet'),
      ],
    },
    {
      name: 'camera-denied',
      steps: [
        launchPhone(),
        evaluateScript(() => (window.preview.camera.access = 'denied')),
        openRoute('Camera', { maxCount: 3 }),
      ],
    },
    {
      name: 'rapid-add-denied',
      steps: [goBack, openRoute('RapidAdd', { parentId: null })],
    },
    {
      name: 'rapid-add-list-limit',
      steps: [
        tapControl('Paste a list'),
        fillInput('Names, one a line', listBookNames(60)),
        tapControl('Add'),
        waitForText('Room for everything'),
        goBack,
      ],
    },
  ],
];
