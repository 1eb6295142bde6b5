import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';

import { UserError } from '@data/errors';
import { formatCount } from '@data/values/formatCount';

import { normalizeCsvText, unescapeCell } from './cellText';
import { countKnownHeaders, type CsvFormat, detectFormat } from './csvFormats';

export const CSV_LIMITS = {
  fileBytes: 50 * 1024 ** 2,
  rowCount: 100_000,
  columnCount: 1_000,
} as const;

export interface CsvRow {
  /** The row's number in a spreadsheet, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  fileName: string;
  format: CsvFormat;
  headers: string[];
  /** The rows below the header that have a value. */
  rows: CsvRow[];
  /** The rows above the header that have a value, such as a title. */
  titleRows: CsvRow[];
}

const DELIMITERS = [',', ';', '\t'];

/** Ends a table that was copied from a chat. */
const CODE_FENCE = '```';

/** The header is one of this many first rows. */
const SAMPLE_ROW_COUNT = 30;

/** Papa Parse reads a quoted cell as plain text when a space precedes it. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(
    `(^|${delimiter}) *("[^"]*(?:""[^"]*)*")`,
    'gm',
  );
  return text.includes(`${delimiter} "`)
    ? text.replace(quotedCell, '$1$2')
    : text;
}

interface ParsedRows {
  rows: CsvRow[];
  /** The first row with an unpaired quotation mark. Parsing stops there. */
  malformedRowNumber?: number;
}

function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): ParsedRows {
  const result: ParsedRows = { rows: [] };
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map(cell => cell && unescapeCell(cell.trim()));
      if (errors.length > 0) {
        result.malformedRowNumber = rowNumber;
      } else if (
        cells.some(Boolean) &&
        !(cells.length === 1 && cells[0] === CODE_FENCE)
      ) {
        result.rows.push({ rowNumber, cells });
      }
      if (errors.length > 0 || result.rows.length >= maxRowCount) {
        parser.abort();
      }
    },
  });
  return result;
}

interface HeaderCandidate {
  delimiter: string;
  index: number;
  score: number;
}

/**
 * Scores the first rows by known column names, then by width. Below the first full
 * row one known name is not enough, because a Thing can be called "Box".
 */
function listHeaderCandidates(
  text: string,
  delimiter: string,
): HeaderCandidate[] {
  const { rows } = parseRows(text, delimiter, SAMPLE_ROW_COUNT);
  const widths = rows.map(({ cells }) => cells.filter(Boolean).length);
  const firstFullIndex = widths.indexOf(Math.max(...widths));
  return rows.flatMap(({ cells }, index) => {
    const knownCount = countKnownHeaders(
      cells.slice(0, CSV_LIMITS.columnCount),
    );
    const score = knownCount * CSV_LIMITS.columnCount + (widths[index] ?? 0);
    return index <= firstFullIndex || knownCount > 1
      ? [{ delimiter, index, score }]
      : [];
  });
}

/** With one column, a Thing can have the header's name. */
function isRepeatedHeader({ cells }: CsvRow, headers: string[]): boolean {
  return (
    headers.every((header, index) => header === (cells[index] ?? '')) &&
    headers.filter(Boolean).length > 1
  );
}

/** Throws a UserError that names the file when it holds no table within the limits. */
export function parseTable(fileName: string, fileText: string): CsvTable {
  const createRowError = (reason: string): UserError =>
    new UserError(`“${fileName}” ${reason}`);
  const text = normalizeCsvText(fileText.replace(/^\ufeff/, ''));
  const { delimiter = ',', index = 0 } =
    maxBy(
      DELIMITERS.flatMap(candidate => listHeaderCandidates(text, candidate)),
      'score',
    ) ?? {};

  const { rows, malformedRowNumber } = parseRows(
    text,
    delimiter,
    index + CSV_LIMITS.rowCount + 2,
  );
  const headers = rows[index]?.cells;
  const dataRows = rows.slice(index + 1);
  if (malformedRowNumber) {
    throw createRowError(
      `has a quotation mark without its pair in row ${malformedRowNumber}. Remove it, or save the file from a spreadsheet again.`,
    );
  }
  if (!headers) {
    throw createRowError('is empty.');
  }
  if (dataRows.length === 0) {
    throw createRowError('has no rows below its column names.');
  }
  if (dataRows.length > CSV_LIMITS.rowCount) {
    throw createRowError(
      `has more than ${formatCount(CSV_LIMITS.rowCount, 'row')}. Split it into smaller files.`,
    );
  }
  if (headers.length > CSV_LIMITS.columnCount) {
    throw createRowError(
      `has more than ${formatCount(CSV_LIMITS.columnCount, 'column')}.`,
    );
  }
  return {
    fileName,
    format: detectFormat(headers),
    headers: headers.map(
      (header, column) => header.replace(/\s+/g, ' ') || `Column ${column + 1}`,
    ),
    // Joined exports and printed lists repeat their header.
    rows: dataRows.filter(row => !isRepeatedHeader(row, headers)),
    titleRows: rows.slice(0, index),
  };
}

/** Returns the column's distinct values, without the blank one. */
export function listColumnValues(
  table: CsvTable,
  columnIndex: number,
): string[] {
  const values = new Set(table.rows.map(row => row.cells[columnIndex] ?? ''));
  values.delete('');
  return [...values];
}
