import { getSampleThingId } from '../../sample/addHousehold';
import {
  evaluate,
  goBack,
  launch,
  launchSample,
  openRoute,
  openThing,
  presentTag,
  waitForTagSession,
} from '../phoneSteps';
import type { Flow } from '../Scene';
import { tap, waitForText } from '../steps';

const BLANK_TAG = { uid: '04B00000000001', uris: [] };

export const TAG_FLOWS: Flow[] = [
  [
    {
      name: 'tag-link',
      steps: [
        launchSample,
        openThing('Mantel clock'),
        tap('Link tag'),
        waitForTagSession,
      ],
    },
    {
      name: 'tag-not-writable',
      steps: [
        presentTag({ ...BLANK_TAG, writeError: 'notWritable' }),
        waitForText('Tag is not writable'),
      ],
    },
    {
      name: 'tag-relink',
      steps: [
        tap('Try again'),
        presentTag({ uid: '04A1B2C3D4E582', uris: [] }),
        waitForText(/^Tag already linked/),
      ],
    },
    {
      name: 'tag-unavailable',
      steps: [
        launch(),
        evaluate(() => (window.preview.nfc.availability = 'unavailable')),
        openThing('Violin'),
        openRoute('LinkTag', { thingId: getSampleThingId('Violin') }),
      ],
    },
    {
      name: 'tag-disabled',
      steps: [
        goBack,
        goBack,
        evaluate(() => (window.preview.nfc.availability = 'disabled')),
        tap('Scan'),
      ],
    },
  ],
  [
    { name: 'scan', steps: [launchSample, tap('Scan'), waitForTagSession] },
    {
      name: 'scan-unlinked',
      steps: [presentTag(BLANK_TAG), waitForText(/^This tag isn/)],
    },
    { name: 'scan-choose-thing', steps: [tap('Choose a Thing')] },
    {
      name: 'scan-label',
      steps: [launch(), tap('Scan'), tap('QR label', 'radio')],
    },
  ],
  [
    {
      name: 'scan-camera-denied',
      steps: [
        launch(),
        evaluate(() => (window.preview.camera.access = 'denied')),
        tap('Scan'),
        tap('QR label', 'radio'),
      ],
    },
  ],
];
