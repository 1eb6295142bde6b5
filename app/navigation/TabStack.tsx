import { type ReactElement, useContext } from 'react';

import { useTheme } from '@app/theme/useTheme';

import { SCREENS } from './registry';
import { renderScreen, Stack } from './Stack';
import { StackLayoutContext } from './StackLayout';
import type { TabDefinition } from './tabs';

export function TabStack({ tab }: { tab: TabDefinition }): ReactElement {
  const theme = useTheme();
  const layout = useContext(StackLayoutContext);
  return (
    <Stack.Navigator layout={layout}>
      {SCREENS.filter(screen => screen.name === tab.rootRoute).map(screen =>
        // The title labels the back button of the next screen.
        renderScreen(screen, theme, { title: tab.title }),
      )}
      {SCREENS.filter(screen => screen.presentation === 'push').map(screen =>
        renderScreen(screen, theme),
      )}
    </Stack.Navigator>
  );
}
