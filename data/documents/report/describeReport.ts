import { joinPhrases } from '@data/things/describeThing';
import { formatCount } from '@data/values/formatCount';
import { formatTotals } from '@data/values/formatMoney';

import type { Report } from './readReport';

export function describeReportValue(report: Report, locale: string): string {
  return formatTotals(report.totals, locale) || 'No values yet';
}

/** Formats "19 Things · All belongings". */
export function describeReportScope(report: Report): string {
  return joinPhrases([
    formatCount(report.items.length, 'Thing'),
    report.scopeTitle,
  ]);
}

export function describeUnavailablePhotos(count: number): string {
  return `${formatCount(count, 'photo')} couldn’t be loaded`;
}
