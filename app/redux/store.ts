import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { type Preferences, preferencesSlice } from './preferencesSlice';

const reducer = combineSlices(preferencesSlice);

export type RootState = ReturnType<typeof reducer>;

export type AppStore = Store<RootState>;

export function createStore(preferences: Preferences): AppStore {
  return configureStore({ reducer, preloadedState: { preferences } });
}
