import { useRoute } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { useInventoryQuery } from '@data/hooks/useInventoryQuery';
import { readThingDraft, type ThingDraft } from '@data/things/thingDraft';

/** Reads a Thing once: a change that syncs later must not replace what the user has typed. */
export function useStoredDraft(
  thingId: string,
  isDuplicate: boolean,
): UseQueryResult<ThingDraft | null> {
  const route = useRoute();
  return useInventoryQuery({
    key: ['thingDraft', route.key, thingId, isDuplicate],
    tableNames: [],
    readData: database => readThingDraft(database, thingId, isDuplicate),
  });
}
