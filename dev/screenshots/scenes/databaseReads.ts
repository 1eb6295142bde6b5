import type { ReadFault } from '../../preview/phone/readFaults';
import { getSampleThingId } from '../../sample/addHousehold';
import {
  goBack,
  launchPhone,
  launchSample,
  openRoute,
  openThing,
  tapTab,
} from '../phoneSteps';
import type { Flow, Step } from '../Scene';

function setReadFault(fault: ReadFault, sqlFragment: string): Step {
  return ({ page }) =>
    page.evaluate(
      ({ key, value }) => window.sessionStorage.setItem(key, value),
      {
        key: fault,
        value: sqlFragment,
      },
    );
}

/** One scene for each layout that shows the state of a read. */
function createReadFlow(prefix: string, fault: ReadFault): Flow {
  const thingId = getSampleThingId('Violin');
  return [
    {
      name: `${prefix}-detail`,
      steps: [launchSample, setReadFault(fault, 'SELECT'), openThing('Violin')],
    },
    {
      name: `${prefix}-editor`,
      steps: [goBack, openRoute('ThingEditor', { thingId })],
    },
    { name: `${prefix}-report`, steps: [goBack, openRoute('InsuranceReport')] },
    { name: `${prefix}-export`, steps: [goBack, openRoute('Export')] },
    {
      name: `${prefix}-recently-deleted`,
      steps: [goBack, tapTab('Settings'), openRoute('RecentlyDeleted')],
    },
    {
      name: `${prefix}-maintenance`,
      steps: [
        // The app reads the due dates at launch.
        setReadFault(fault, 'ORDER BY nextDue'),
        launchPhone(),
        tapTab('Maintenance'),
      ],
    },
  ];
}

export const DATABASE_READ_FLOWS: Flow[] = [
  createReadFlow('read-error', 'failingSql'),
  createReadFlow('read-loading', 'pendingSql'),
  [
    {
      name: 'read-error-sections',
      steps: [
        launchSample,
        setReadFault('failingSql', 'thingId = ?'),
        openThing('City bike'),
      ],
      scrollTo: 'Add entry',
    },
  ],
];
