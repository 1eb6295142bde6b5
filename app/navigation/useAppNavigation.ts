import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Routes } from './routes';

type AppNavigation = NativeStackNavigationProp<Routes>;

/**
 * Returns the typed navigation object. Open ThingDetail with `push`: from
 * another ThingDetail, `navigate` would replace the params of that screen.
 * Outside a screen, only `navigate`, `goBack` and `dispatch` are available.
 */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
