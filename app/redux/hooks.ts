import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { type Preferences, updatePreferences } from './preferencesSlice';
import type { AppStore, RootState } from './store';

const useAppSelector = useSelector.withTypes<RootState>();

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

export function usePreferences(): Preferences {
  return useAppSelector(state => state.preferences);
}

export function useUpdatePreferences(): (
  changes: Partial<Preferences>,
) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    changes => {
      dispatch(updatePreferences(changes));
    },
    [dispatch],
  );
}
