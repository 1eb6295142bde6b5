import { createThingUrl } from '@data/tags/thingLinks';

import { getSampleThingId } from '../../sample/addHousehold';
import { launchPhone, loadPreview, openRoute } from '../phoneSteps';
import type { Flow } from '../Scene';
import {
  interceptRequests,
  stopIntercepting,
  tapControl,
  waitForText,
} from '../steps';

export const LAUNCH_FLOWS: Flow[] = [
  [
    { name: 'onboarding-record', steps: [launchPhone({ onboarded: false })] },
    { name: 'onboarding-organize', steps: [tapControl(/Next page$/)] },
    { name: 'onboarding-tag', steps: [tapControl(/Next page$/)] },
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
        launchPhone(),
        openRoute('LinkTag'),
        waitForText('Something went wrong'),
      ],
      isErrorExpected: true,
    },
    {
      name: 'launch-invalid-link',
      steps: [launchPhone({ link: 'holdall://thing/1' })],
    },
    {
      name: 'launch-unknown-thing',
      steps: [
        launchPhone({ link: createThingUrl(getSampleThingId('Violin'), null) }),
      ],
    },
  ],
];
