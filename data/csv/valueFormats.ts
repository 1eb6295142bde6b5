import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';

import type { DecimalSeparator } from '@data/values/amountInput';

import type { ImportField } from './importFields';
import { parseNumber, splitAmount } from './parseAmount';
import { type DateOrder, parseDate } from './parseDate';
import { type CsvTable, listColumnValues } from './parseTable';

export type ValueFormat = DecimalSeparator | DateOrder;

/** A column that reads differently in several formats. */
export interface Ambiguity {
  example: string;
  /** `reading` is the example as a decimal string or as YYYY-MM-DD. */
  options: { format: ValueFormat; reading: string }[];
}

interface ColumnFormat {
  /** Null when only the user can tell. */
  format: ValueFormat | null;
  ambiguity: Ambiguity | null;
}

interface ValueType {
  formats: ValueFormat[];
  /** Returns the values that can tell the formats apart. */
  selectEvidence(values: string[]): string[];
  parseValue(text: string, format: ValueFormat): string | null;
}

const NUMBER: ValueType = {
  formats: ['.', ','],
  // One number stands for all that differ from it only in their nonzero digits.
  selectEvidence: values => uniqBy(values, text => text.replace(/[2-9]/g, '1')),
  parseValue: (text, format) =>
    parseNumber(splitAmount(text).numberText, format as DecimalSeparator),
};

const DATE: ValueType = {
  formats: ['dayFirst', 'monthFirst', 'yearFirst'],
  selectEvidence: values => values.filter(text => !/^\d{4}/.test(text)),
  parseValue: (text, format) => parseDate(text, format as DateOrder),
};

const VALUE_TYPES: Partial<Record<ImportField, ValueType>> = {
  value: NUMBER,
  quantity: NUMBER,
  purchaseDate: DATE,
  warrantyEndDate: DATE,
};

/** A column's values in one format. A null reading is a value that the format rejects. */
interface Interpretation {
  format: ValueFormat;
  readings: (string | null)[];
}

function countReadings({ readings }: Interpretation): number {
  return readings.filter(reading => reading !== null).length;
}

/** Whether `a` reads every value that `b` reads, and at least one other. */
function hasMoreReadings(a: Interpretation, b: Interpretation): boolean {
  return (
    countReadings(a) > countReadings(b) &&
    b.readings.every((reading, index) => reading === null || a.readings[index])
  );
}

/** Returns the first of `values` that the candidates read differently. */
function findAmbiguity(
  values: string[],
  candidates: Interpretation[],
): Ambiguity | null {
  for (const [index, example] of values.entries()) {
    const options = candidates.flatMap(({ format, readings }) => {
      const reading = readings[index];
      return reading ? { format, reading } : [];
    });
    if (options.some(({ reading }) => reading !== options[0]?.reading)) {
      return { example, options };
    }
  }
  return null;
}

/** Every listed app but Sortly writes a decimal point, whatever the user's region. */
function findNativeFormat(
  { format }: CsvTable,
  { example, options }: Ambiguity,
): ValueFormat | null {
  const writesDecimalPoint =
    format.name !== 'Spreadsheet' && format.name !== 'Sortly';
  return writesDecimalPoint &&
    options[0]?.format === '.' &&
    !example.includes(',')
    ? '.'
    : null;
}

/**
 * Decides a number or date column's format from all of its values, never from the
 * device's locale. Returns null for a field of another type.
 */
export function detectColumnFormat(
  table: CsvTable,
  columnIndex: number,
  field: ImportField,
): ColumnFormat | null {
  const type = VALUE_TYPES[field];
  if (!type) {
    return null;
  }
  const values = type.selectEvidence(listColumnValues(table, columnIndex));
  const interpretations = type.formats.map(format => ({
    format,
    readings: values.map(text => type.parseValue(text, format)),
  }));
  const candidates = interpretations.filter(
    candidate =>
      !interpretations.some(other => hasMoreReadings(other, candidate)),
  );

  const ambiguity = findAmbiguity(values, candidates);
  if (ambiguity) {
    return { format: findNativeFormat(table, ambiguity), ambiguity };
  }
  const best = maxBy(candidates, countReadings) as Interpretation;
  return { format: best.format, ambiguity: null };
}
