import {
  createEntryFields,
  type EntryFields,
  entryShape,
  type RepeatInterval,
} from '@data/records/entry';
import { addToDate } from '@data/values/calendarDate';

/** Returns null without a repeat, and for a date or count that is still being typed. */
export function computeNextDue(
  date: string,
  repeatInterval: RepeatInterval | null,
): string | null {
  const interval = entryShape.repeatInterval.safeParse(repeatInterval).data;
  return interval && entryShape.date.safeParse(date).success
    ? addToDate(date, interval.count, interval.unit)
    : null;
}

/** Prefills the entry that records the job of `previous` as done again. */
export function createRepeatFields(
  previous: EntryFields,
  today: string,
): EntryFields {
  const { thingId, title, currency, repeatInterval } = previous;
  // Only a later entry closes the previous due date.
  const date = previous.date > today ? previous.date : today;
  return createEntryFields({
    thingId,
    title,
    currency,
    repeatInterval,
    date,
    nextDue: computeNextDue(date, repeatInterval),
  });
}
