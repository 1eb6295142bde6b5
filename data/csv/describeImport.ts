import sortBy from 'lodash/sortBy';

import type { Catalog } from '@data/catalog/Catalog';
import { getChangedFields } from '@data/records/changedFields';
import { KIND_LABELS } from '@data/records/thing';
import { formatDate } from '@data/values/calendarDate';
import { formatCount } from '@data/values/formatCount';
import { formatMoney } from '@data/values/formatMoney';

import { truncateText } from './cellText';
import type { Draft } from './DraftTree';
import { FIELD_LABELS } from './importFields';
import type { RowMessage } from './ImportRow';
import type { CsvTable } from './parseTable';
import {
  createAncestorLookup,
  type ImportPlan,
  isAddition,
  selectFittingDrafts,
} from './planImport';

const EXAMPLE_LENGTH = 60;

/** Formats "From Homebox · 120 rows". */
export function describeTable({ format, rows }: CsvTable): string {
  const source =
    format.name === 'Spreadsheet' ? format.name : `From ${format.name}`;
  return `${source} · ${formatCount(rows.length, 'row')}`;
}

/** Returns each column's first value. */
export function listColumnExamples({ headers, rows }: CsvTable): string[] {
  return headers.map((_, index) => {
    const cell =
      rows.find(row => row.cells[index])?.cells[index] ?? 'No values';
    return truncateText(
      cell.slice(0, 2 * EXAMPLE_LENGTH).replace(/\s+/g, ' '),
      EXAMPLE_LENGTH,
    );
  });
}

/** Formats "Row 3 · Serial". */
export function formatCellAddress({ row, column }: RowMessage): string {
  return column === null ? `Row ${row}` : `Row ${row} · ${column}`;
}

const CHANGE_LABELS: Record<string, string> = {
  ...FIELD_LABELS,
  parentId: 'Location',
  details: 'Details',
};

/** Says how the row was read, or which fields an update changes. */
function summarizeDraft(draft: Draft, locale: string): string {
  const { stored, kind, quantity, value, currency, purchaseDate } = draft;
  if (stored && !isAddition(draft)) {
    const fields = Object.keys(getChangedFields('things', stored, draft));
    const names = fields
      .filter(field => field !== 'currency')
      .map(field => CHANGE_LABELS[field]);
    return `Changes: ${names.join(', ')}`;
  }
  return [
    kind !== 'item' && KIND_LABELS[kind],
    quantity > 1 && `× ${quantity}`,
    value !== null && formatMoney({ amount: value, currency }, locale),
    purchaseDate !== null && formatDate(purchaseDate, locale),
  ]
    .filter(Boolean)
    .join(' · ');
}

export interface ImportPreview extends ImportPlan {
  additions: Draft[];
  updates: Draft[];
  /** What the import button writes: the drafts that fit the plan. */
  fittingDrafts: Draft[];
  /** Set when the plan has no room for all additions. */
  limitMessage: string | null;
  confirmLabel: string;
  /** Formats "Garage › Toolbox · $84.50". */
  describeDraft(draft: Draft): string;
}

export function buildImportPreview(
  plan: ImportPlan,
  catalog: Catalog,
  availableCount: number,
  locale: string,
): ImportPreview {
  const additions = plan.drafts.filter(isAddition);
  const isOverLimit = additions.length > availableCount;
  const fittingDrafts = isOverLimit
    ? selectFittingDrafts(plan.drafts, availableCount)
    : plan.drafts;
  const fittingCount = fittingDrafts.filter(isAddition).length;
  const importLabel = isOverLimit
    ? `Import ${fittingDrafts.length} of ${formatCount(plan.drafts.length, 'Thing')}`
    : `Import ${formatCount(fittingDrafts.length, 'Thing')}`;
  const skipLabel =
    plan.problemRowCount > 0
      ? `, skip ${formatCount(plan.problemRowCount, 'row')}`
      : '';
  const getAncestorNames = createAncestorLookup(catalog, plan.drafts);
  return {
    ...plan,
    // Rows come before new locations, because they show how the file was read.
    additions: sortBy(additions, draft => draft.rowNumber === null),
    updates: plan.drafts.filter(draft => !isAddition(draft)),
    fittingDrafts,
    limitMessage: isOverLimit
      ? `${fittingCount} of ${formatCount(additions.length, 'new Thing')} ${fittingCount === 1 ? 'fits' : 'fit'} in the Free plan, spaces and containers included.`
      : null,
    confirmLabel:
      fittingDrafts.length > 0 ? importLabel + skipLabel : 'Nothing to import',
    describeDraft: draft =>
      [getAncestorNames(draft).join(' › '), summarizeDraft(draft, locale)]
        .filter(Boolean)
        .join(' · '),
  };
}

/** Formats "12 Things added · 2 updated". */
export function describeImportedDrafts(drafts: Draft[]): string {
  const additionCount = drafts.filter(isAddition).length;
  const updateCount = drafts.length - additionCount;
  return [
    additionCount > 0 && `${formatCount(additionCount, 'Thing')} added`,
    updateCount > 0 && `${formatCount(updateCount, 'Thing')} updated`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface ImportCount {
  label: string;
  count: string;
  color: 'accent' | 'danger' | 'textSecondary';
}

export function listImportCounts({
  additions,
  updates,
  problemRowCount,
}: ImportPreview): ImportCount[] {
  const counts = [
    { label: 'To add', count: additions.length, color: 'accent' },
    { label: 'To update', count: updates.length, color: 'accent' },
    { label: 'To skip', count: problemRowCount, color: 'danger' },
  ] as const;
  return counts.map(({ label, count, color }) => ({
    label,
    count: count.toLocaleString('en'),
    color: count > 0 ? color : 'textSecondary',
  }));
}

/** Says how many rows match their Things, or returns null when none does. */
export function describeUnchangedRows({
  unchangedCount,
}: ImportPlan): string | null {
  return unchangedCount > 0
    ? `${formatCount(unchangedCount, 'row matches', 'rows match')} what you already have.`
    : null;
}
