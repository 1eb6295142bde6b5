import { useCallback } from 'react';
import { useRoute } from '@react-navigation/native';

import type { Results, Routes } from './routes';
import { useAppNavigation } from './useAppNavigation';
import { useNavigationContainer } from './useNavigationContainer';

type OpenForResult = <Name extends keyof Results>(
  name: Name,
  params: Routes[Name],
) => Promise<Results[Name] | undefined>;

/** The routes that a caller waits for, by route key, with their results so far. */
const resultsByRouteKey = new Map<string, unknown>();

/**
 * Returns a function that opens a modal and resolves when the modal has closed:
 * with the value that it passed to `useReturnResult`, otherwise with undefined.
 *
 *     const openForResult = useOpenForResult();
 *     const code = await openForResult('CurrencyPicker', { currency });
 */
export function useOpenForResult(): OpenForResult {
  const container = useNavigationContainer();
  return useCallback(
    <Name extends keyof Results>(name: Name, params: Routes[Name]) => {
      container.navigate(name as string, params);
      const key = container.getRootState()?.routes.at(-1)?.key;
      // A double tap finds the modal already open; only the first call gets the result.
      if (key === undefined || resultsByRouteKey.has(key)) {
        return Promise.resolve(undefined);
      }
      resultsByRouteKey.set(key, undefined);
      return new Promise<Results[Name] | undefined>(resolve => {
        const unsubscribe = container.addListener('state', () => {
          const routes = container.getRootState()?.routes ?? [];
          if (!routes.some(route => route.key === key)) {
            unsubscribe();
            resolve(resultsByRouteKey.get(key) as Results[Name] | undefined);
            resultsByRouteKey.delete(key);
          }
        });
      });
    },
    [container],
  );
}

/** Returns a function that closes the current modal with a result for its opener. */
export function useReturnResult<Name extends keyof Results>(): (
  result: Results[Name],
) => void {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  return useCallback(
    result => {
      // After a double tap, going back again would close the opener too.
      if (!navigation.isFocused()) {
        return;
      }
      if (resultsByRouteKey.has(key)) {
        resultsByRouteKey.set(key, result);
      }
      navigation.goBack();
    },
    [navigation, key],
  );
}
