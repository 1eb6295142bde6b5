import { useId, useLayoutEffect, useSyncExternalStore } from 'react';
import type { StatusBarProps } from 'react-native';

import { Emitter } from '@dev/fakes/Emitter';

type BarStyle = StatusBarProps['barStyle'];

/** In mount order, which a change of style keeps. */
const stylesById = new Map<string, BarStyle>();
const changes = new Emitter();

/** Implements StatusBar, which react-native-web only declares. */
export function StatusBar({ barStyle }: StatusBarProps): null {
  const id = useId();

  useLayoutEffect(() => {
    stylesById.set(id, barStyle);
    changes.emit();
  }, [id, barStyle]);

  useLayoutEffect(
    () => () => {
      stylesById.delete(id);
      changes.emit();
    },
    [id],
  );

  return null;
}

export function useBarStyle(): BarStyle {
  return useSyncExternalStore(changes.subscribe, () =>
    [...stylesById.values()].at(-1),
  );
}
