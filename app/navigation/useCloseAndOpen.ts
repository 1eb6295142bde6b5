import { useCallback } from 'react';
import { StackActions } from '@react-navigation/native';

import type { RouteName, Routes } from './routes';
import { useAppNavigation } from './useAppNavigation';
import { useNavigationContainer } from './useNavigationContainer';

type CloseAndOpen = <Name extends RouteName>(
  name: Name,
  params: Routes[Name],
) => void;

/** Returns a function that closes the current modal and pushes a route beneath it. */
export function useCloseAndOpen(): CloseAndOpen {
  const navigation = useAppNavigation();
  const container = useNavigationContainer();
  return useCallback(
    (name, params) => {
      if (navigation.isFocused()) {
        navigation.goBack();
        container.dispatch(StackActions.push(name, params));
      }
    },
    [navigation, container],
  );
}
