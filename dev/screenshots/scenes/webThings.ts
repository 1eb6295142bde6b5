import type { Flow } from '../Scene';
import {
  chooseMenuItem,
  enterQuery,
  fillInput,
  interceptRequests,
  pickFile,
  tapControl,
  waitForText,
} from '../steps';
import {
  launchWeb,
  openForm,
  openNavigation,
  pressEscape,
  visitSampleThing,
  visitSignedIn,
} from '../webSteps';
import { LONG_NAME, LONG_TEXT, PDF_FILE } from './inputs';

const UNKNOWN_THING_ID = '00000000-0000-4000-8000-000000000000';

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
    { name: 'web-detail-location', steps: [], scrollTo: 'Location' },
    { name: 'web-photo', steps: [tapControl('Enlarge the photo')] },
    { name: 'web-editor', steps: [pressEscape, openForm('Edit')] },
    { name: 'web-icon', steps: [tapControl('Icon and color')] },
    {
      name: 'web-entry',
      steps: [
        tapControl('Cancel'),
        tapControl('Cancel'),
        openForm('Add entry'),
      ],
    },
    {
      name: 'web-discard',
      steps: [fillInput('Title', 'New strap'), pressEscape],
    },
    {
      name: 'web-move',
      steps: [tapControl('Discard changes'), openForm('Move')],
    },
    { name: 'web-labels', steps: [pressEscape, chooseMenuItem('Print label')] },
    { name: 'web-container', steps: [visitSampleThing('Toolbox')] },
    {
      name: 'web-contents-sheet',
      steps: [chooseMenuItem('Print contents sheet')],
    },
    { name: 'web-delete', steps: [pressEscape, chooseMenuItem('Delete')] },
    {
      name: 'web-thing-unknown',
      steps: [visitSignedIn(`/thing/${UNKNOWN_THING_ID}`)],
    },
  ],
  [
    {
      name: 'web-selection',
      steps: [
        launchWeb(),
        tapControl('Select Violin', 'checkbox'),
        tapControl('Select Film camera', 'checkbox'),
      ],
    },
    {
      name: 'web-search',
      steps: [
        tapControl('Clear selection'),
        tapControl('Kind'),
        tapControl('Item', 'menuitem'),
        enterQuery('an'),
      ],
    },
    {
      name: 'web-no-match',
      steps: [enterQuery('zeppelin'), waitForText(/^Nothing matches/)],
    },
    {
      name: 'web-filter-menu',
      steps: [visitSignedIn('/'), tapControl('Space')],
    },
    { name: 'web-cards', steps: [pressEscape, tapControl('Cards', 'radio')] },
    { name: 'web-navigation', steps: [openNavigation] },
    {
      name: 'web-editor-invalid',
      steps: [visitSignedIn('/'), openForm('Add a Thing'), tapControl('Save')],
    },
    {
      name: 'web-limit',
      steps: [
        openForm('Paste a list instead'),
        fillInput('Names, one a line', 'Cup\n'.repeat(29)),
      ],
    },
    {
      name: 'web-editor-limit',
      steps: [
        tapControl(/^Add the first/),
        waitForText(/^Added/),
        tapControl('Cancel'),
        tapControl('Discard changes'),
        openForm('Add a Thing'),
      ],
    },
    { name: 'web-maintenance', steps: [visitSignedIn('/maintenance')] },
    { name: 'web-not-found', steps: [visitSignedIn('/attic')] },
  ],
  [
    {
      name: 'web-long-text',
      steps: [
        launchWeb(),
        tapControl('Add a space'),
        fillInput('Name', LONG_NAME),
        fillInput('Description', LONG_TEXT),
        fillInput('Value', '123456789.99'),
        fillInput('Place name', LONG_NAME),
        pickFile(/^Choose photos or PDFs/, PDF_FILE),
        waitForText(PDF_FILE.name),
        tapControl('Save'),
        waitForText(/^Saved/),
      ],
    },
    { name: 'web-pdf', steps: [tapControl(/^Owner’s manual/)] },
    {
      name: 'web-pdf-unavailable',
      steps: [
        interceptRequests('**/media/*', 'abort'),
        ({ page }) => page.reload(),
        tapControl(/^Owner’s manual/),
        waitForText('Try again'),
      ],
    },
    {
      name: 'web-photo-unavailable',
      steps: [
        visitSampleThing('Violin'),
        tapControl('Enlarge the photo'),
        waitForText('Try again'),
      ],
    },
  ],
];
