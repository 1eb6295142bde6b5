import partition from 'lodash/partition';

import { formatDate, toCalendarDate } from '@data/values/calendarDate';
import { formatBytes, formatCount } from '@data/values/formatCount';

import type { Backup } from './openBackup';
import type { RestoreOutcome, RestorePlan, RestoreStep } from './planRestore';

interface RecordCounts {
  thingCount: number;
  deletedThingCount: number;
  entryCount: number;
  photoCount: number;
  pdfCount: number;
  tagCount: number;
}

export interface BackupContents extends Omit<
  RecordCounts,
  'deletedThingCount' | 'tagCount'
> {
  fileBytes: number;
}

/** Formats "3 Things, 2 photos". A count of zero is left out. */
function formatRecordCounts(counts: RecordCounts): string {
  const phrases: Parameters<typeof formatCount>[] = [
    [counts.thingCount, 'Thing'],
    [counts.deletedThingCount, 'in Recently deleted', 'in Recently deleted'],
    [counts.entryCount, 'maintenance entry', 'maintenance entries'],
    [counts.photoCount, 'photo'],
    [counts.pdfCount, 'PDF'],
    [counts.tagCount, 'tag'],
  ];
  return phrases
    .filter(([count]) => count > 0)
    .map(phrase => formatCount(...phrase))
    .join(', ');
}

/** Each outcome's title, Material Design Icons name and palette colour. */
export const OUTCOME_APPEARANCES = {
  new: { title: 'New', icon: 'plus', color: 'green' },
  updated: { title: 'Newer in the backup', icon: 'update', color: 'blue' },
  undeleted: {
    title: 'Brought back from deletion',
    icon: 'delete-restore',
    color: 'orange',
  },
  newerHere: {
    title: 'Newer here, so kept',
    icon: 'shield-check-outline',
    color: 'teal',
  },
  unchanged: { title: 'Already here', icon: 'check', color: 'gray' },
} as const satisfies Record<RestoreOutcome, object>;

const MAX_NAME_COUNT = 3;

interface OutcomeSummary {
  outcome: RestoreOutcome;
  counts: string;
  /** "Drill, Saw, Tent and 4 more", or the empty string without Things. */
  thingNames: string;
}

/** Returns a summary of each outcome that has records. */
export function summarizeRestore({ steps }: RestorePlan): OutcomeSummary[] {
  return (Object.keys(OUTCOME_APPEARANCES) as RestoreOutcome[])
    .map(outcome => {
      const hasOutcome = (step: Pick<RestoreStep, 'outcome'>): boolean =>
        step.outcome === outcome;
      const [things, deletedThings] = partition(
        steps.things.filter(hasOutcome),
        step => step.record.deletedAt === null,
      );
      const attachments = steps.attachments.filter(hasOutcome);
      const photoCount = attachments.filter(
        step => step.record.type === 'photo',
      ).length;
      const names = things
        .slice(0, MAX_NAME_COUNT)
        .map(step => step.record.name)
        .join(', ');
      const otherCount = things.length - MAX_NAME_COUNT;
      return {
        outcome,
        counts: formatRecordCounts({
          thingCount: things.length,
          deletedThingCount: deletedThings.length,
          entryCount: steps.entries.filter(hasOutcome).length,
          photoCount,
          pdfCount: attachments.length - photoCount,
          tagCount: steps.tagLinks.filter(hasOutcome).length,
        }),
        thingNames:
          otherCount > 0
            ? `${names} and ${otherCount.toLocaleString('en')} more`
            : names,
      };
    })
    .filter(summary => summary.counts !== '');
}

/** Lists what a backup would hold. */
export function listContentRows(
  contents: BackupContents,
): { title: string; value: string }[] {
  const { thingCount, entryCount, photoCount, pdfCount, fileBytes } = contents;
  const fileCount = (photoCount + pdfCount).toLocaleString('en');
  return [
    { title: 'Things', value: thingCount.toLocaleString('en') },
    { title: 'Maintenance entries', value: entryCount.toLocaleString('en') },
    {
      title: 'Photos and files',
      value:
        fileBytes > 0 ? `${fileCount} · ${formatBytes(fileBytes)}` : fileCount,
    },
  ];
}

/** Formats "Exported Mar 1, 2026 · 86 MB". */
export function describeBackup(
  { manifest, source }: Backup,
  locale: string,
): string {
  return `Exported ${formatDate(toCalendarDate(manifest.exportedAt), locale)} · ${formatBytes(source.bytes)}`;
}
