import { createThingUrl } from '@data/tags/thingLinks';

import { getSampleThingId } from '../../sample/addHousehold';
import { launch, loadPreview, openRoute } from '../phoneSteps';
import type { Flow } from '../Scene';
import {
  interceptRequests,
  stopIntercepting,
  tap,
  waitForText,
} from '../steps';

export const LAUNCH_FLOWS: Flow[] = [
  [
    { name: 'onboarding-record', steps: [launch({ onboarded: false })] },
    { name: 'onboarding-organize', steps: [tap(/Next page$/)] },
    { name: 'onboarding-tag', steps: [tap(/Next page$/)] },
  ],
  [
    {
      name: 'launch-failure',
      steps: [
        interceptRequests('**/*.wasm', 'abort'),
        loadPreview(),
        waitForText('Couldn’t open your inventory'),
      ],
      isErrorExpected: true,
    },
    {
      name: 'launch-crash',
      steps: [
        stopIntercepting,
        launch(),
        openRoute('LinkTag'),
        waitForText('Something went wrong'),
      ],
      isErrorExpected: true,
    },
    {
      name: 'launch-invalid-link',
      steps: [launch({ link: 'holdall://thing/1' })],
    },
    {
      name: 'launch-unknown-thing',
      steps: [
        launch({ link: createThingUrl(getSampleThingId('Violin'), null) }),
      ],
    },
  ],
];
