import type { AttachmentDraft } from '@data/records/attachment';
import type { RepeatInterval } from '@data/records/entry';
import { joinPhrases } from '@data/things/describeThing';
import { countDaysBetween } from '@data/values/calendarDate';
import { formatCount } from '@data/values/formatCount';

import { type DueEntry, isOverdue } from './dueEntries';
import type { EntryDraft } from './entryDraft';
import type { ScheduleSection } from './schedule';

const DUE_SOON_DAYS = 7;

/** Each unit applies from `minDays`, longest first. */
const DURATION_UNITS = [
  { name: 'year', days: 365.25, minDays: 700 },
  { name: 'month', days: 30.44, minDays: 56 },
  { name: 'week', days: 7, minDays: 14 },
];

function formatDuration(dayCount: number): string {
  const unit = DURATION_UNITS.find(({ minDays }) => dayCount >= minDays);
  return unit
    ? formatCount(Math.round(dayCount / unit.days), unit.name)
    : formatCount(dayCount, 'day');
}

/** Formats "6 days late", "today", "tomorrow" or "in 2 weeks". */
export function describeDueDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) {
    return `${formatDuration(-dayCount)} late`;
  }
  return ['today', 'tomorrow'][dayCount] ?? `in ${formatDuration(dayCount)}`;
}

/** Whether a date is near enough to be highlighted. */
export function isDueSoon(date: string, today: string): boolean {
  return countDaysBetween(today, date) <= DUE_SOON_DAYS;
}

/** Formats "2 overdue · 5 upcoming". */
export function describeSchedule(sections: ScheduleSection[]): string {
  const countItems = (id: ScheduleSection['id']): number =>
    sections.find(section => section.id === id)?.items.length ?? 0;
  const overdueCount = countItems('overdue');
  const upcomingCount = countItems('upcoming') + countItems('later');
  return (
    joinPhrases([
      overdueCount > 0 && `${overdueCount} overdue`,
      upcomingCount > 0 && `${upcomingCount} upcoming`,
    ]) || 'Nothing due'
  );
}

/** Formats "Overdue · 6 days". */
export function describeOverdue(entry: DueEntry, today: string): string {
  return `Overdue · ${formatDuration(countDaysBetween(entry.nextDue, today))}`;
}

export function selectOverdueEntries(
  entries: DueEntry[],
  today: string,
): DueEntry[] {
  return entries.filter(entry => isOverdue(entry.nextDue, today));
}

/** Formats "Every month" or "Every 3 months". */
export function describeRepeat({ count, unit }: RepeatInterval): string {
  return `Every ${count === 1 ? unit : formatCount(count, unit)}`;
}

/** Names a single PDF and counts anything else: "invoice.pdf" or "2 files, 1 photo". */
export function describeAttachments(attachments: AttachmentDraft[]): string {
  const files = attachments.filter(({ type }) => type === 'file');
  const photoCount = attachments.length - files.length;
  return [
    files.length > 1 ? formatCount(files.length, 'file') : files[0]?.fileName,
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeEntryDeletion({ fields, attachments }: EntryDraft): {
  title: string;
  message: string;
} {
  return {
    title: `Delete “${fields.title}”?`,
    message:
      attachments.length > 0
        ? 'Its photos and files are deleted too. This can’t be undone.'
        : 'This can’t be undone.',
  };
}
