import { useOpenForResult } from '@app/navigation/results';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

/** Returns a function that asks for a Thing, and opens a new entry for it. */
export function useAddEntry(): () => Promise<void> {
  const navigation = useAppNavigation();
  const openForResult = useOpenForResult();
  return async () => {
    const thingId = await openForResult('ThingPicker', undefined);
    if (thingId) {
      navigation.navigate('EntryEditor', { thingId });
    }
  };
}
