import { getSampleThingId } from '../../sample/addHousehold';
import type { Flow } from '../Scene';
import {
  chooseMenuItem,
  enterQuery,
  fillInput,
  tapControl,
  waitForText,
} from '../steps';
import { launchWeb, pressEscape, visitSignedIn } from '../webSteps';

export const WEB_THING_FLOWS: Flow[] = [
  [
    {
      name: 'web-things',
      steps: [
        launchWeb(),
        tapControl('Film camera', 'link'),
        tapControl('Select Violin', 'checkbox'),
      ],
    },
    { name: 'web-photo', steps: [tapControl('Enlarge the photo')] },
    { name: 'web-editor', steps: [pressEscape, tapControl('Edit')] },
    { name: 'web-entry', steps: [pressEscape, tapControl('Add entry')] },
    { name: 'web-move', steps: [pressEscape, tapControl('Move')] },
    { name: 'web-labels', steps: [pressEscape, chooseMenuItem('Print label')] },
    {
      name: 'web-container',
      steps: [visitSignedIn(`/thing/${getSampleThingId('Toolbox')}`)],
    },
    { name: 'web-delete', steps: [chooseMenuItem('Delete')] },
  ],
  [
    { name: 'web-cards', steps: [launchWeb(), tapControl('Cards', 'radio')] },
    {
      name: 'web-no-match',
      steps: [enterQuery('zeppelin'), waitForText(/^Nothing matches/)],
    },
    {
      name: 'web-editor-invalid',
      steps: [tapControl('Add a Thing'), tapControl('Save')],
    },
    {
      name: 'web-limit',
      steps: [
        tapControl('Paste a list instead'),
        fillInput('Names, one a line', 'Cup\n'.repeat(29)),
      ],
    },
    { name: 'web-maintenance', steps: [visitSignedIn('/maintenance')] },
    { name: 'web-not-found', steps: [visitSignedIn('/attic')] },
  ],
];
