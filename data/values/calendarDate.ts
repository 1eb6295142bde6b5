import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { getDateFormat } from './intlCache';

dayjs.extend(utc);

/**
 * Calendar dates are YYYY-MM-DD strings, which compare as text. Arithmetic and
 * formatting run in UTC, so the device's time zone never shifts a day.
 */
const DATE_FORMAT = 'YYYY-MM-DD';

type DateUnit = 'day' | 'week' | 'month' | 'year';

function toUtcMidnight(date: string): Date {
  return new Date(`${date}T00:00:00Z`);
}

/** Returns the device's calendar date at an instant. */
export function toCalendarDate(instant: Date | string | number): string {
  return dayjs(instant).format(DATE_FORMAT);
}

export function getToday(): string {
  return toCalendarDate(Date.now());
}

export function getMillisecondsUntilTomorrow(): number {
  return dayjs().add(1, 'day').startOf('day').diff();
}

/** A day that the target month lacks becomes that month's last day. */
export function addToDate(date: string, count: number, unit: DateUnit): string {
  return dayjs.utc(toUtcMidnight(date)).add(count, unit).format(DATE_FORMAT);
}

export function countDaysBetween(from: string, to: string): number {
  return dayjs
    .utc(toUtcMidnight(to))
    .diff(dayjs.utc(toUtcMidnight(from)), 'day');
}

/** Formats as "Mar 1, 2024" unless `options` selects other parts. */
export function formatDate(
  date: string,
  locale: string,
  options: Intl.DateTimeFormatOptions = {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  },
): string {
  return getDateFormat(locale, { ...options, timeZone: 'UTC' }).format(
    toUtcMidnight(date),
  );
}

/** Omits the year when it is the year of `today`: "Feb 20". */
export function formatShortDate(
  date: string,
  today: string,
  locale: string,
): string {
  return date.slice(0, 4) === today.slice(0, 4)
    ? formatDate(date, locale, { month: 'short', day: 'numeric' })
    : formatDate(date, locale);
}
