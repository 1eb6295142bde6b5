import type { UseQueryResult } from '@tanstack/react-query';

import { useInventoryQuery } from '@data/hooks/useInventoryQuery';
import type { TagLink } from '@data/records/tagLink';

import { findLinkOfThing } from './tagLinks';

export function useTagLink(thingId: string): UseQueryResult<TagLink | null> {
  return useInventoryQuery({
    key: ['tagLink', thingId],
    tableNames: ['tagLinks'],
    readData: database => findLinkOfThing(database, thingId),
  });
}
