import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import Papa from 'papaparse';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { buildListStatements } from '@data/database/statements';
import type { Inventory } from '@data/inventory/Inventory';
import { type Detail, KIND_LABELS, type Thing } from '@data/records/thing';
import { toCalendarDate } from '@data/values/calendarDate';

import { escapeCell } from './cellText';
import { DETAIL_PREFIX } from './csvFormats';
import { FIELD_LABELS } from './importFields';
import { toLabelKey } from './mergeDetails';

/** Rarer labels share one column, so that the file's size stays linear. */
const MAX_DETAIL_COLUMN_COUNT = 100;

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

const LEADING_FIELDS = [
  'name',
  'kind',
  'location',
  'quantity',
  'value',
  'currency',
  'purchaseDate',
  'warrantyEndDate',
  'serial',
  'description',
  'notes',
  'placeName',
] as const;

/** Reads only what the catalog lacks, which halves the time of an export. */
const SELECT_TEXTS = `SELECT id, description, notes, details, purchaseDate, serial, placeName
  FROM things WHERE deletedAt IS NULL`;

type TextRow = Pick<
  Thing,
  'id' | 'description' | 'notes' | 'purchaseDate' | 'serial' | 'placeName'
> & { details: string };

interface ExportedThing {
  summary: ThingSummary;
  row: TextRow;
  details: Detail[];
}

interface DetailColumn {
  label: string;
  /** The detail of each Thing that has one, by row index. */
  detailsByRow: Map<number, Detail>;
}

/** A label that a Thing has twice gets two columns. A detail without a value gets none. */
function listDetailColumns(things: ExportedThing[]): DetailColumn[] {
  const columns: DetailColumn[] = [];
  const columnsByKey = new Map<string, DetailColumn[]>();
  const getKey = memoize(toLabelKey);
  things.forEach(({ details }, rowIndex) => {
    for (const detail of details.filter(({ value }) => value !== '')) {
      const label = getKey(detail.label);
      const sameLabelColumns = columnsByKey.get(label) ?? [];
      let column = sameLabelColumns.find(
        ({ detailsByRow }) => !detailsByRow.has(rowIndex),
      );
      if (!column) {
        column = { label, detailsByRow: new Map() };
        columns.push(column);
        columnsByKey.set(label, [...sameLabelColumns, column]);
      }
      column.detailsByRow.set(rowIndex, detail);
    }
  });
  const mostUsed = new Set(
    sortBy(columns, column => -column.detailsByRow.size).slice(
      0,
      MAX_DETAIL_COLUMN_COUNT,
    ),
  );
  return columns.filter(column => mostUsed.has(column));
}

function toTextCell(text: string | null | undefined): string | null {
  return text ? escapeCell(text) : null;
}

function buildCsv(
  things: ExportedThing[],
  formatPath: (parentId: string | null) => string,
): string {
  const detailColumns = listDetailColumns(things);
  const headers = [
    ...LEADING_FIELDS.map(field => FIELD_LABELS[field]),
    ...detailColumns.map(({ label }) => DETAIL_PREFIX + label),
    FIELD_LABELS.moreDetails,
    FIELD_LABELS.icon,
    FIELD_LABELS.color,
    'Holdall ID',
    FIELD_LABELS.parent,
  ];
  const rows = things.map(({ summary, row, details: allDetails }, rowIndex) => {
    const details = detailColumns.map(column =>
      column.detailsByRow.get(rowIndex),
    );
    const otherDetails = allDetails.filter(detail => !details.includes(detail));
    return [
      toTextCell(summary.name),
      KIND_LABELS[summary.kind],
      toTextCell(formatPath(summary.parentId)),
      summary.quantity,
      summary.value,
      summary.currency,
      row.purchaseDate,
      summary.warrantyEndDate,
      toTextCell(row.serial),
      toTextCell(row.description),
      toTextCell(row.notes),
      toTextCell(row.placeName),
      ...details.map(detail => toTextCell(detail?.value)),
      otherDetails.length > 0 ? JSON.stringify(otherDetails) : null,
      toTextCell(summary.icon),
      summary.color,
      summary.id,
      summary.parentId,
    ];
  });
  // Quotes keep a cell whole in a spreadsheet that splits at semicolons or tabs too.
  return `${BYTE_ORDER_MARK}${Papa.unparse([headers, ...rows], { quotes: true })}\r\n`;
}

/** Returns the CSV text of the Things in `thingIds`, or of all, sorted by name. */
export async function buildThingsCsv(
  { catalog, database }: Inventory,
  thingIds?: string[],
): Promise<string> {
  const statements = thingIds
    ? buildListStatements(thingIds, list => `${SELECT_TEXTS} AND id IN ${list}`)
    : [{ sql: SELECT_TEXTS, params: [] }];
  const pages = await Promise.all(
    statements.map(({ sql, params }) => database.query<TextRow>(sql, params)),
  );
  const rowsById = new Map(pages.flat().map(row => [row.id, row]));
  const things: ExportedThing[] = [];
  for (const summary of catalog.getAllThings('name')) {
    const row = rowsById.get(summary.id);
    if (row) {
      things.push({ summary, row, details: JSON.parse(row.details) });
    }
  }
  return buildCsv(
    things,
    memoize(parentId => catalog.formatPath(parentId)),
  );
}

interface ExportedFile {
  uri: string;
  fileName: string;
  mime: string;
}

/** Writes the CSV to a temporary file. */
export async function exportCsv(
  inventory: Inventory,
  thingIds?: string[],
): Promise<ExportedFile> {
  const fileName = `Holdall Things ${toCalendarDate(inventory.getTime())}.csv`;
  const text = await buildThingsCsv(inventory, thingIds);
  const uri = await inventory.files.writeTemporaryText(fileName, text);
  return { uri, fileName, mime: 'text/csv' };
}
