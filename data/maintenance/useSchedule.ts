import { useMemo } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';

import { useCatalog } from '@data/hooks/useInventory';
import { useDueEntries } from '@data/hooks/useMaintenanceQueries';
import { useToday } from '@data/hooks/useToday';

import { buildSchedule, type ScheduleSection } from './schedule';

interface Schedule extends Pick<UseQueryResult, 'error' | 'refetch'> {
  /** Undefined until the due dates have loaded. */
  sections: ScheduleSection[] | undefined;
  today: string;
}

export function useSchedule(): Schedule {
  const catalog = useCatalog();
  const today = useToday();
  const { data: entries, error, refetch } = useDueEntries();
  const sections = useMemo(
    () => entries && buildSchedule(catalog, entries, today),
    [catalog, entries, today],
  );
  return { sections, today, error, refetch };
}
