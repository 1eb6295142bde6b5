import { getSampleThingId } from '../../sample/addHousehold';
import {
  evaluateScript,
  goBack,
  launchPhone,
  launchSample,
  openRoute,
  openThing,
  presentTag,
  saveForm,
  waitForTagSession,
} from '../phoneSteps';
import type { Flow } from '../Scene';
import { fillInput, tapControl, waitForText } from '../steps';
import { LONG_NAME } from './inputs';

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
      name: 'scan-timeout',
      steps: [
        evaluateScript(() => window.preview.nfc.failSession('timeout')),
        waitForText('No tag found'),
      ],
    },
    {
      name: 'scan-unlinked',
      steps: [
        tapControl('Try again'),
        presentTag(BLANK_TAG),
        waitForText(/^This tag isn/),
      ],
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
    {
      name: 'scan-foreign-code',
      steps: [
        waitForText('Point the camera at a label.'),
        evaluateScript(() =>
          window.preview.camera.showCode('https://example.com/'),
        ),
        waitForText(/^That code isn/),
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
    {
      name: 'scan-camera-unavailable',
      steps: [
        launchPhone(),
        evaluateScript(() => (window.preview.camera.access = 'unavailable')),
        tapControl('Scan'),
        tapControl('QR label', 'radio'),
      ],
    },
  ],
  [
    {
      name: 'tag-long-name',
      steps: [
        launchPhone(),
        tapControl('Add Thing'),
        fillInput('Name', LONG_NAME),
        saveForm,
        tapControl('Link tag'),
        waitForTagSession,
      ],
    },
    {
      name: 'tag-linked',
      steps: [presentTag(BLANK_TAG), waitForText(/^Tag linked to/)],
    },
    {
      name: 'tag-unlink',
      steps: [
        launchPhone(),
        tapControl(/^Grandmother/),
        tapControl('Tag linked · Unlink'),
      ],
    },
  ],
];
