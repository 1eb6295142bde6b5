import type { Attachment } from '@data/records/attachment';
import { FREE_THING_LIMIT } from '@data/records/limits';
import { formatShortDate, toCalendarDate } from '@data/values/calendarDate';
import { formatCount } from '@data/values/formatCount';
import { getDateFormat } from '@data/values/intlCache';

import type { SyncProgress } from './syncSlice';

export interface Notice {
  title: string;
  message: string;
}

/** Returns "Today, 10:21" or "Jan 8, 10:21". */
export function describeInstant(
  timestamp: string,
  today: string,
  locale: string,
): string {
  const date = toCalendarDate(timestamp);
  const day = date === today ? 'Today' : formatShortDate(date, today, locale);
  const time = getDateFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
  }).format(new Date(timestamp));
  return `${day}, ${time}`;
}

export function describeProgress({
  phase,
  completedCount,
  totalCount,
}: SyncProgress): string {
  if (totalCount === null) {
    return `Received ${formatCount(completedCount, 'record')}`;
  }
  const total = formatCount(totalCount, phase === 'upload' ? 'file' : 'record');
  return `Uploaded ${completedCount.toLocaleString('en')} of ${total}`;
}

export function describeBlockedFiles(
  files: Pick<Attachment, 'type'>[],
): Notice {
  const noun = files.every(file => file.type === 'photo') ? 'photo' : 'file';
  const subject = files.length === 1 ? `The ${noun} is` : 'They are';
  return {
    title: `${formatCount(files.length, noun)} can’t upload`,
    message: `Your cloud storage is full. ${subject} safe on this device.`,
  };
}

export function describeBlockedThings(count: number): Notice {
  const [verb, subject] =
    count === 1 ? ['is', 'It stays'] : ['are', 'They stay'];
  return {
    title: `${formatCount(count, 'Thing')} ${verb} not backed up`,
    message: `${subject} on this device until there is room. The Free plan syncs ${FREE_THING_LIMIT} Things.`,
  };
}

export function describeDeletionOffer(thingName: string): Notice {
  return {
    title: `“${thingName}” was deleted on another device`,
    message: 'You changed it on this one. Restore it to keep your changes.',
  };
}
