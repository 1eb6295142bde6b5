import type { Report, ReportItem } from './readReport';

export const EVIDENCE_KINDS = ['photo', 'value', 'receipt'] as const;
export type EvidenceKind = (typeof EVIDENCE_KINDS)[number];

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
