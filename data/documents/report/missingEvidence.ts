import type { Report, ReportItem } from './readReport';

export const EVIDENCE_KINDS = ['photo', 'value', 'receipt'] as const;
export type EvidenceKind = (typeof EVIDENCE_KINDS)[number];

const NAMED_ITEM_COUNT = 3;

const IS_MISSING: Record<EvidenceKind, (item: ReportItem) => boolean> = {
  photo: item => item.cover === null,
  value: item => item.value === null,
  receipt: item => item.receiptNames.length === 0,
};

export function listItemsWithout(
  report: Report,
  kind: EvidenceKind,
): ReportItem[] {
  return report.items.filter(IS_MISSING[kind]);
}

/** Formats "Drill, Tent, Violin and 4 more". */
export function describeItemNames(items: ReportItem[]): string {
  const names = items.slice(0, NAMED_ITEM_COUNT).map(({ name }) => name);
  const otherCount = items.length - names.length;
  return names.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}
