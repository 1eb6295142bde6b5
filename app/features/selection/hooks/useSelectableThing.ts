import { useAppNavigation } from '@app/navigation/useAppNavigation';

import type { Selection } from './useSelection';

export interface SelectableProps {
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  onPress(): void;
  onLongPress(): void;
}

/** Returns the props that make a row open its Thing, or select it in selection mode. */
export function useSelectableThing(
  selection: Selection,
): (thingId: string) => SelectableProps {
  const navigation = useAppNavigation();
  return thingId => ({
    isChecked: selection.isActive ? selection.hasThing(thingId) : undefined,
    onPress: () =>
      selection.isActive
        ? selection.toggleThing(thingId)
        : navigation.push('ThingDetail', { thingId }),
    onLongPress: () => selection.toggleThing(thingId),
  });
}
