import { useCallback } from 'react';

import { useUpdatePreferences } from '@app/redux/hooks';

import { useAppNavigation } from './useAppNavigation';

/** Returns a function that replaces Onboarding with the tabs, optionally under SignIn. */
export function useFinishOnboarding(): (options: {
  opensSignIn: boolean;
}) => void {
  const navigation = useAppNavigation();
  const updatePreferences = useUpdatePreferences();
  return useCallback(
    ({ opensSignIn }) => {
      updatePreferences({ hasFinishedOnboarding: true });
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
      if (opensSignIn) {
        navigation.navigate('SignIn');
      }
    },
    [navigation, updatePreferences],
  );
}
