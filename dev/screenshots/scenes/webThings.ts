import { getSampleThingId } from '../../sample/addHousehold';
import type { Flow } from '../Scene';
import { chooseMenuItem, fill, search, tap, waitForText } from '../steps';
import { launchWeb, pressEscape, visitSignedIn } from '../webSteps';

export const WEB_THING_FLOWS: Flow[] = [
  [
    {
      name: 'web-things',
      steps: [
        launchWeb(),
        tap('Film camera', 'link'),
        tap('Select Violin', 'checkbox'),
      ],
    },
    { name: 'web-photo', steps: [tap('Enlarge the photo')] },
    { name: 'web-editor', steps: [pressEscape, tap('Edit')] },
    { name: 'web-entry', steps: [pressEscape, tap('Add entry')] },
    { name: 'web-move', steps: [pressEscape, tap('Move')] },
    { name: 'web-labels', steps: [pressEscape, chooseMenuItem('Print label')] },
    {
      name: 'web-container',
      steps: [visitSignedIn(`/thing/${getSampleThingId('Toolbox')}`)],
    },
    { name: 'web-delete', steps: [chooseMenuItem('Delete')] },
  ],
  [
    { name: 'web-cards', steps: [launchWeb(), tap('Cards', 'radio')] },
    {
      name: 'web-no-match',
      steps: [search('zeppelin'), waitForText(/^Nothing matches/)],
    },
    { name: 'web-editor-invalid', steps: [tap('Add a Thing'), tap('Save')] },
    {
      name: 'web-limit',
      steps: [
        tap('Paste a list instead'),
        fill('Names, one a line', 'Cup\n'.repeat(29)),
      ],
    },
    { name: 'web-maintenance', steps: [visitSignedIn('/maintenance')] },
    { name: 'web-not-found', steps: [visitSignedIn('/attic')] },
  ],
];
