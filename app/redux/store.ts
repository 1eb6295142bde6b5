import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { sessionSlice } from '@data/account/sessionSlice';
import { MIDDLEWARE_OPTIONS } from '@data/middlewareOptions';
import { syncSlice } from '@data/sync/syncSlice';

import { type Preferences, preferencesSlice } from './preferencesSlice';

const reducer = combineSlices(preferencesSlice, sessionSlice, syncSlice);

export type RootState = ReturnType<typeof reducer>;

export type AppStore = Store<RootState>;

export function createStore(preferences: Preferences): AppStore {
  return configureStore({
    reducer,
    preloadedState: { preferences },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware(MIDDLEWARE_OPTIONS),
  });
}
