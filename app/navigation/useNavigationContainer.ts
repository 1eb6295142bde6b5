import { useContext } from 'react';
import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
  type ParamListBase,
} from '@react-navigation/native';

/** Returns the container, whose actions start at the focused navigator. */
export function useNavigationContainer(): NavigationContainerRef<ParamListBase> {
  const container = useContext(NavigationContainerRefContext);
  if (!container) {
    throw new Error('useNavigationContainer requires a NavigationContainer');
  }
  return container;
}
