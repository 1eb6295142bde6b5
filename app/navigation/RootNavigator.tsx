import { type ReactElement, useContext, useState } from 'react';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { HeaderButton } from '@app/components/screen/HeaderButton';
import { usePreferences } from '@app/redux/hooks';
import { useTheme } from '@app/theme/useTheme';

import { SCREENS } from './registry';
import { ScreenInsets } from './ScreenInsets';
import { renderScreen, Stack } from './Stack';
import { StackLayoutContext } from './StackLayout';
import { TabNavigator } from './TabNavigator';
import { useAppNavigation } from './useAppNavigation';

function CloseButton(): ReactElement {
  const navigation = useAppNavigation();
  return <HeaderButton label="Close" onPress={() => navigation.goBack()} />;
}

/** iOS presents a screen above a modal as another modal, without a back button. */
const IOS_ABOVE_MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  headerLeft: () => <CloseButton />,
};

/** Holds the tabs and every modal. A pushed screen lands here only above a modal. */
export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const layout = useContext(StackLayoutContext);
  const [startsWithTabs] = useState(usePreferences().hasFinishedOnboarding);
  return (
    <Stack.Navigator
      layout={layout}
      screenLayout={props => <ScreenInsets {...props} />}
      initialRouteName={startsWithTabs ? 'Tabs' : 'Onboarding'}
    >
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ headerShown: false }}
      />
      {SCREENS.filter(screen => screen.presentation !== 'tab').map(screen =>
        renderScreen(
          screen,
          theme,
          screen.presentation === 'push' && !theme.isAndroid
            ? IOS_ABOVE_MODAL_OPTIONS
            : undefined,
        ),
      )}
    </Stack.Navigator>
  );
}
