import sortBy from 'lodash/sortBy';

import { UserError } from '@data/errors';
import { fitsLength } from '@data/records/fieldSchemas';
import { LIMITS } from '@data/records/limits';
import type { Thing } from '@data/records/thing';
import {
  forEachInBatches,
  type ProgressListener,
} from '@data/values/forEachInBatches';

import type { CellContext } from './CellContext';
import { CELL_READERS } from './cellReaders';
import type { Column } from './columns';
import type { ImportField } from './importFields';
import type { ImportRow, PathSegment, RowMessage } from './ImportRow';
import { mergeDetails } from './mergeDetails';
import type { CsvRow, CsvTable } from './parseTable';

interface ReadRowsOptions {
  table: CsvTable;
  columns: Column[];
  defaultCurrency: string;
  /** The stored Things that the file's Holdall IDs name. */
  storedById: Map<string, Thing>;
  onProgress?: ProgressListener;
}

interface ReadRowsResult {
  rows: ImportRow[];
  /** A row with a problem is not among `rows`. */
  problems: RowMessage[];
  notices: RowMessage[];
}

const TOTALS_LABEL = /^((grand|sub)[ -]?)?(totals?|sum):?$/i;

/** Moves the details and the overflow into `row.fields`. Returns a problem or null. */
function completeFields(
  row: ImportRow,
  detailLabels: Set<string>,
): string | null {
  const { fields, stored, overflowLines } = row;
  fields.details = stored
    ? mergeDetails(stored.details, row.details, detailLabels)
    : row.details;
  if (fields.details.length > LIMITS.detailCount) {
    return `Has more than ${LIMITS.detailCount} details.`;
  }
  if (overflowLines.length === 0) {
    return null;
  }
  const notes =
    (fields.notes === undefined ? stored?.notes : fields.notes) ?? '';
  fields.notes = [notes, ...overflowLines.filter(line => !notes.includes(line))]
    .join('\n')
    .trim();
  return fitsLength(fields.notes, LIMITS.notesLength)
    ? null
    : 'Has more text than the notes can hold.';
}

/** Converts and validates each row by itself. */
export async function readRows({
  table,
  columns,
  defaultCurrency,
  storedById,
  onProgress,
}: ReadRowsOptions): Promise<ReadRowsResult> {
  const { format, headers } = table;
  const result: ReadRowsResult = { rows: [], problems: [], notices: [] };
  const findColumn = (field: ImportField): Column | undefined =>
    columns.find(column => column.field === field);
  const idColumn = findColumn('id');
  const currencyIndex = findColumn('currency')?.index ?? -1;
  const readingOrder = Object.keys(CELL_READERS);
  const orderedColumns = sortBy(columns, column =>
    readingOrder.indexOf(column.field),
  );
  const detailLabels = new Set(
    columns
      .filter(({ field }) => field === 'detail')
      .map(column => column.detailLabel),
  );
  const pathsByKey = new Map<string, PathSegment[]>();
  const rowNumberById = new Map<string, number>();

  function findRowProblem(
    { cells }: CsvRow,
    reference: string,
  ): Omit<RowMessage, 'row'> | null {
    if (cells.slice(headers.length).some(Boolean)) {
      return {
        column: null,
        message:
          'Has more cells than there are columns. Put text that contains a separator in quotation marks.',
      };
    }
    if (!reference && TOTALS_LABEL.test(cells.find(Boolean) ?? '')) {
      return {
        column: null,
        message: 'Looks like a row of totals, not a Thing.',
      };
    }
    const firstRowNumber = rowNumberById.get(reference);
    return firstRowNumber
      ? {
          column: idColumn?.header ?? null,
          message: `Repeats row ${firstRowNumber}. Empty this cell to add the row as a new Thing.`,
        }
      : null;
  }

  function readRow(csvRow: CsvRow): void {
    const { rowNumber, cells } = csvRow;
    const reference = cells[idColumn?.index ?? -1] ?? '';
    const rowProblem = findRowProblem(csvRow, reference);
    if (rowProblem) {
      result.problems.push({ row: rowNumber, ...rowProblem });
      return;
    }
    if (reference && format.name === 'Holdall') {
      rowNumberById.set(reference, rowNumber);
    }

    const row: ImportRow = {
      rowNumber,
      stored: storedById.get(reference),
      reference,
      parentReference: '',
      path: null,
      pathText: '',
      pathKey: '',
      kind: null,
      fields: { name: '' },
      details: [],
      overflowLines: [],
    };
    const problems: RowMessage[] = [];
    const notices: RowMessage[] = [];
    const context: CellContext = {
      row,
      column: orderedColumns[0] as Column,
      format,
      defaultCurrency,
      currencyText: cells[currencyIndex] ?? '',
      pathsByKey,
      addNotice: message =>
        notices.push({
          row: rowNumber,
          column: context.column.header,
          message,
        }),
    };
    for (const column of orderedColumns) {
      context.column = column;
      try {
        CELL_READERS[column.field]?.(cells[column.index] ?? '', context);
      } catch (error) {
        if (!(error instanceof UserError)) {
          throw error;
        }
        problems.push({
          row: rowNumber,
          column: column.header,
          message: error.message,
        });
      }
    }
    const message = completeFields(row, detailLabels);
    if (message) {
      problems.push({ row: rowNumber, column: null, message });
    }

    if (problems.length > 0) {
      result.problems.push(...problems);
    } else {
      result.rows.push(row);
      result.notices.push(...notices);
    }
  }

  await forEachInBatches(table.rows, readRow, onProgress);
  return result;
}
