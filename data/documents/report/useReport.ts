import type { UseQueryResult } from '@tanstack/react-query';

import { useInventory } from '@data/hooks/useInventory';
import { useInventoryQuery } from '@data/hooks/useInventoryQuery';

import type { DocumentScope } from '../scope';
import { readReport, type Report } from './readReport';

export function useReport(scope: DocumentScope): UseQueryResult<Report> {
  const inventory = useInventory();
  return useInventoryQuery({
    key: ['report', scope],
    tableNames: ['things', 'attachments'],
    readData: () => readReport(inventory, scope),
    keepsPreviousData: true,
  });
}
