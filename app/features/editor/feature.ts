import type { Feature } from '@app/navigation/Feature';

import { IconPickerScreen } from './screens/IconPickerScreen';
import { MoveThingsScreen } from './screens/MoveThingsScreen';
import { NewParentScreen } from './screens/NewParentScreen';
import { ParentPickerScreen } from './screens/ParentPickerScreen';
import { ThingEditorScreen } from './screens/ThingEditorScreen';

export const editorFeature: Feature = {
  screens: [
    {
      name: 'ThingEditor',
      component: ThingEditorScreen,
      presentation: 'modal',
    },
    { name: 'NewParent', component: NewParentScreen, presentation: 'modal' },
    {
      name: 'ParentPicker',
      component: ParentPickerScreen,
      presentation: 'modal',
    },
    { name: 'MoveThings', component: MoveThingsScreen, presentation: 'modal' },
    { name: 'IconPicker', component: IconPickerScreen, presentation: 'modal' },
  ],
};
