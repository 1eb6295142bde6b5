import { usePreferences } from '@app/redux/hooks';
import { useServices } from '@app/services/useServices';
import { formatDate, toCalendarDate } from '@data/values/calendarDate';

export function useLastExportLabel(): string {
  const { locale } = useServices();
  const { lastExportAt } = usePreferences();
  return lastExportAt === null
    ? 'Never'
    : formatDate(toCalendarDate(lastExportAt), locale);
}
