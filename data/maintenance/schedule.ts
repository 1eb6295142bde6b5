import sortBy from 'lodash/sortBy';

import type { Catalog } from '@data/catalog/Catalog';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { countDaysBetween } from '@data/values/calendarDate';

import { type DueEntry, isOverdue } from './dueEntries';

const UPCOMING_DAYS = 30;
const WARRANTY_NOTICE_DAYS = 60;

export interface ScheduleItem {
  id: string;
  thing: ThingSummary;
  /** The due date, or the last day of the warranty. */
  date: string;
  /** Null for a warranty. */
  entry: DueEntry | null;
}

export interface ScheduleSection {
  id: 'overdue' | 'upcoming' | 'later' | 'warranties';
  title: string;
  items: ScheduleItem[];
}

export function isWarrantyEnding(endDate: string, today: string): boolean {
  return (
    endDate >= today && countDaysBetween(today, endDate) <= WARRANTY_NOTICE_DAYS
  );
}

/** Pairs each entry with its Thing, and omits the entries of deleted Things. */
export function listDueItems(
  catalog: Catalog,
  entries: DueEntry[],
): ScheduleItem[] {
  return entries.flatMap(entry => {
    const thing = catalog.getThing(entry.thingId);
    return thing ? { id: entry.id, thing, date: entry.nextDue, entry } : [];
  });
}

/** Returns the warranties that have not ended, earliest first. */
export function listWarrantyItems(
  catalog: Catalog,
  today: string,
): ScheduleItem[] {
  const items = catalog.getAllThings('updated').flatMap(thing => {
    const date = thing.warrantyEndDate;
    return date !== null && date >= today
      ? { id: thing.id, thing, date, entry: null }
      : [];
  });
  return sortBy(items, 'date', 'thing.name');
}

/** Returns the sections that have items. `entries` must be ordered by due date. */
export function buildSchedule(
  catalog: Catalog,
  entries: DueEntry[],
  today: string,
): ScheduleSection[] {
  const dueItems = listDueItems(catalog, entries);
  const isLater = ({ date }: ScheduleItem): boolean =>
    countDaysBetween(today, date) > UPCOMING_DAYS;
  const sections: ScheduleSection[] = [
    {
      id: 'overdue',
      title: 'Overdue',
      items: dueItems.filter(item => isOverdue(item.date, today)),
    },
    {
      id: 'upcoming',
      title: `Next ${UPCOMING_DAYS} days`,
      items: dueItems.filter(
        item => !isOverdue(item.date, today) && !isLater(item),
      ),
    },
    { id: 'later', title: 'Later', items: dueItems.filter(isLater) },
    {
      id: 'warranties',
      title: 'Warranties ending soon',
      items: listWarrantyItems(catalog, today).filter(item =>
        isWarrantyEnding(item.date, today),
      ),
    },
  ];
  return sections.filter(section => section.items.length > 0);
}
