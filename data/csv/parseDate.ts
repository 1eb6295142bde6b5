import dayjs from 'dayjs';

import { addToDate, toCalendarDate } from '@data/values/calendarDate';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const TIME_SUFFIX = /(?:t|,? )\d{1,2}:\d\d.*$/s;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const SHORT_YEAR_FIRST = /^(\d\d)-(\d\d)-(\d\d)$/;
const YEAR_LAST = /^(\d\d?) ?[-/. ] ?(\d\d?) ?[-/. ] ?(\d{4}|\d\d)$/;
const DAY_THEN_MONTH_NAME =
  /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,})[-/., ]*(\d{4}|\d\d)$/;
const MONTH_NAME_THEN_DAY =
  /^([a-z]{3,})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;

/** A spreadsheet's day number, from 1927 on. */
const SERIAL_NUMBER = /^[1-6]\d{4}$/;
const SERIAL_EPOCH = '1899-12-30';

/** A two-digit year below this is in the 2000s. */
const YEAR_PIVOT = 50;

/** The easternmost UTC offset that no inhabited western offset is confused with. */
const MAX_UTC_OFFSET_MS = 13.75 * 3_600_000;

function buildDate(yearText = '', monthText = '', dayText = ''): string | null {
  const shortYear = Number(yearText);
  const century = shortYear < YEAR_PIVOT ? 2000 : 1900;
  const year = yearText.length === 2 ? century + shortYear : shortYear;
  const month =
    Number(monthText) ||
    MONTH_NAMES.findIndex(name => name.startsWith(monthText)) + 1;
  const day = Number(dayText);
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (year < 1 || month < 1 || month > 12 || day < 1 || day > dayCount) {
    return null;
  }
  const padNumber = (value: number, length: number): string =>
    String(value).padStart(length, '0');
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

/** Returns the date as written, as YYYY-MM-DD, or null. A time and its zone are ignored. */
export function parseDate(cell: string, order: DateOrder): string | null {
  const text = cell
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '');
  let match =
    YEAR_FIRST.exec(text) ??
    (order === 'yearFirst' ? SHORT_YEAR_FIRST.exec(text) : null);
  if (match) {
    return buildDate(match[1], match[2] ?? match[4], match[3] ?? match[5]);
  }
  const numericMatch = order === 'yearFirst' ? null : YEAR_LAST.exec(text);
  match =
    DAY_THEN_MONTH_NAME.exec(text) ??
    (order === 'dayFirst' ? numericMatch : null);
  if (match) {
    return buildDate(match[3], match[2], match[1]);
  }
  match = MONTH_NAME_THEN_DAY.exec(text) ?? numericMatch;
  if (match) {
    return buildDate(match[3], match[1], match[2]);
  }
  return SERIAL_NUMBER.test(text)
    ? addToDate(SERIAL_EPOCH, Number(text), 'day')
    : null;
}

/** Reads the epoch milliseconds of a midnight in this or in any other time zone. */
export function parseEpochDate(text: string): string | null {
  // Ten digits are epoch seconds, which would read as a day in 1970.
  if (!/^-?\d{11,13}$/.test(text)) {
    return null;
  }
  const time = Number(text);
  return dayjs(time).startOf('day').valueOf() === time
    ? toCalendarDate(time)
    : new Date(time + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
}
