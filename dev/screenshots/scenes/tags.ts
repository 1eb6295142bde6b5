import { getSampleThingId } from '../../sample/addHousehold';
import {
  evaluateScript,
  goBack,
  launchPhone,
  launchSample,
  openRoute,
  openThing,
  presentTag,
  waitForTagSession,
} from '../phoneSteps';
import type { Flow } from '../Scene';
import { tapControl, waitForText } from '../steps';

const BLANK_TAG = { uid: '04B00000000001', uris: [] };

export const TAG_FLOWS: Flow[] = [
  [
    {
      name: 'tag-link',
      steps: [
        launchSample,
        openThing('Mantel clock'),
        tapControl('Link tag'),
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
        tapControl('Try again'),
        presentTag({ uid: '04A1B2C3D4E582', uris: [] }),
        waitForText(/^Tag already linked/),
      ],
    },
    {
      name: 'tag-unavailable',
      steps: [
        launchPhone(),
        evaluateScript(() => (window.preview.nfc.availability = 'unavailable')),
        openThing('Violin'),
        openRoute('LinkTag', { thingId: getSampleThingId('Violin') }),
      ],
    },
    {
      name: 'tag-disabled',
      steps: [
        goBack,
        goBack,
        evaluateScript(() => (window.preview.nfc.availability = 'disabled')),
        tapControl('Scan'),
      ],
    },
  ],
  [
    {
      name: 'scan',
      steps: [launchSample, tapControl('Scan'), waitForTagSession],
    },
    {
      name: 'scan-unlinked',
      steps: [presentTag(BLANK_TAG), waitForText(/^This tag isn/)],
    },
    { name: 'scan-choose-thing', steps: [tapControl('Choose a Thing')] },
    {
      name: 'scan-label',
      steps: [
        launchPhone(),
        tapControl('Scan'),
        tapControl('QR label', 'radio'),
      ],
    },
  ],
  [
    {
      name: 'scan-camera-denied',
      steps: [
        launchPhone(),
        evaluateScript(() => (window.preview.camera.access = 'denied')),
        tapControl('Scan'),
        tapControl('QR label', 'radio'),
      ],
    },
  ],
];
