import type { Feature } from '@app/navigation/Feature';

import { LinkListener } from './components/LinkListener';
import { InvalidLinkScreen } from './screens/InvalidLinkScreen';
import { LinkTagScreen } from './screens/LinkTagScreen';
import { ScanScreen } from './screens/ScanScreen';

export const tagsFeature: Feature = {
  screens: [
    { name: 'Scan', component: ScanScreen, presentation: 'sheet' },
    { name: 'LinkTag', component: LinkTagScreen, presentation: 'sheet' },
    { name: 'InvalidLink', component: InvalidLinkScreen, presentation: 'push' },
  ],
  Background: LinkListener,
};
