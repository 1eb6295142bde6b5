import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  type Query,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';

import type { Inventory } from '@data/inventory/Inventory';

import { InventoryContext } from './useInventory';
import { getTableNames } from './useInventoryQuery';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The database is local: queries run offline and go stale only on a write.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Provides the inventory, and refreshes the queries of each table that it writes. */
export function InventoryProvider({
  inventory,
  children,
}: {
  inventory: Inventory;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      inventory.subscribe(({ tableNames }) => {
        const filters = {
          predicate: (query: Query) =>
            getTableNames(query).some(name => tableNames.has(name)),
        };
        // Invalidation alone reuses a first fetch that began before the write.
        void queryClient
          .cancelQueries(filters)
          .then(() => queryClient.invalidateQueries(filters));
      }),
    [inventory, queryClient],
  );

  return (
    <InventoryContext value={inventory}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </InventoryContext>
  );
}
