import {
  keepPreviousData,
  type Query,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@data/database/Database';

import { useInventory } from './useInventory';

interface InventoryQuery<Data> {
  /** The query's name, then its arguments. */
  key: [string, ...unknown[]];
  /** A write to any of these tables refreshes the query. */
  tableNames: string[];
  readData(database: Database): Promise<Data>;
  /** Shows the previous key's data while the next loads. */
  keepsPreviousData?: boolean;
}

export function getTableNames(query: Query): string[] {
  return (query.meta?.tableNames as string[] | undefined) ?? [];
}

export function useInventoryQuery<Data>({
  key,
  tableNames,
  readData,
  keepsPreviousData,
}: InventoryQuery<Data>): UseQueryResult<Data> {
  const { database } = useInventory();
  return useQuery({
    queryKey: key,
    queryFn: () => readData(database),
    meta: { tableNames },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
