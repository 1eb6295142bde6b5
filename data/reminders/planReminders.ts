import dayjs from 'dayjs';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { Catalog } from '@data/catalog/Catalog';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import type { DueEntry } from '@data/maintenance/dueEntries';
import { listDueItems, listWarrantyItems } from '@data/maintenance/schedule';
import { createThingUrl } from '@data/tags/thingLinks';
import { addToDate, toCalendarDate } from '@data/values/calendarDate';
import { formatNames } from '@data/values/formatNames';

/** The link that opens the Maintenance tab. */
export const SCHEDULE_URL = 'holdall://maintenance';

const REMINDER_TIME = '09:00';
const WARRANTY_LEAD_DAYS = [30, 7];
/** iOS keeps 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
/** A day with more Things gets one summary. */
const MAX_THINGS_PER_DAY = 3;

export interface Reminder {
  id: string;
  title: string;
  body: string;
  date: Date;
  /** The app link that a tap opens. */
  url: string;
}

interface Notice {
  day: string;
  thing: ThingSummary;
  text: string;
}

function listNotices(
  catalog: Catalog,
  entries: DueEntry[],
  today: string,
): Notice[] {
  const dueNotices = listDueItems(catalog, entries).map(
    ({ date, thing, entry }) => ({
      day: date,
      thing,
      text: `Due today: ${entry?.title}`,
    }),
  );
  const warrantyNotices = listWarrantyItems(catalog, today).flatMap(
    ({ date, thing }) =>
      WARRANTY_LEAD_DAYS.map(dayCount => ({
        day: addToDate(date, -dayCount, 'day'),
        thing,
        text: `Warranty ends in ${dayCount} days`,
      })),
  );
  return [...dueNotices, ...warrantyNotices].filter(({ day }) => day >= today);
}

function planDay(day: string, notices: Notice[]): Reminder[] {
  const date = dayjs(`${day} ${REMINDER_TIME}`).toDate();
  const things = [...new Set(notices.map(notice => notice.thing))];
  if (things.length > MAX_THINGS_PER_DAY) {
    const names = things.map(({ name }) => name);
    return [
      {
        id: day,
        title: `${things.length} Things need attention`,
        body: formatNames(names, MAX_THINGS_PER_DAY),
        date,
        url: SCHEDULE_URL,
      },
    ];
  }
  return things.map(thing => ({
    id: `${day}-${thing.id}`,
    title: thing.name,
    body: notices
      .filter(notice => notice.thing === thing)
      .map(notice => notice.text)
      .join('\n'),
    date,
    url: createThingUrl(thing.id, null),
  }));
}

/** Returns the earliest reminders after `now`, which is in epoch milliseconds. */
export function planReminders(
  catalog: Catalog,
  entries: DueEntry[],
  now: number,
): Reminder[] {
  const notices = listNotices(catalog, entries, toCalendarDate(now));
  return Object.entries(groupBy(sortBy(notices, 'day'), 'day'))
    .flatMap(([day, dayNotices]) => planDay(day, dayNotices))
    .filter(reminder => reminder.date.getTime() > now)
    .slice(0, MAX_REMINDER_COUNT);
}

/** Whether any of `thingIds` has an open due date or a running warranty. */
export function hasDueDate(
  catalog: Catalog,
  thingIds: Iterable<string>,
  today: string,
): boolean {
  return [...thingIds].some(id => {
    const thing = catalog.getThing(id);
    return Boolean(thing?.nextDue) || (thing?.warrantyEndDate ?? '') > today;
  });
}
