import uniqBy from 'lodash/uniqBy';

import type { DecimalSeparator } from '@data/values/amountInput';

import type { ImportField } from './importFields';
import { parseNumber, splitAmount } from './parseAmount';
import { type DateOrder, parseDate } from './parseDate';
import { type CsvTable, listColumnValues } from './parseTable';

export type ValueFormat = DecimalSeparator | DateOrder;

/** A column that reads differently in two formats. */
export interface Ambiguity {
  example: string;
  /** `reading` is the example as a decimal string or as YYYY-MM-DD. */
  options: { format: ValueFormat; reading: string }[];
}

export interface ColumnFormat {
  /** Null when only the user can tell. */
  format: ValueFormat | null;
  ambiguity: Ambiguity | null;
}

interface ValueType {
  formats: [ValueFormat, ValueFormat];
  /** Returns the values that can tell the formats apart. */
  selectEvidence(values: string[]): string[];
  parse(text: string, format: ValueFormat): string | null;
}

const NUMBER: ValueType = {
  formats: ['.', ','],
  // One number stands for all that differ from it only in their nonzero digits.
  selectEvidence: values => uniqBy(values, text => text.replace(/[2-9]/g, '1')),
  parse: (text, format) =>
    parseNumber(splitAmount(text).numberText, format as DecimalSeparator),
};

const DATE: ValueType = {
  formats: ['dayFirst', 'monthFirst'],
  selectEvidence: values => values.filter(text => !/^\d{4}/.test(text)),
  parse: (text, format) => parseDate(text, format as DateOrder),
};

const VALUE_TYPES: Partial<Record<ImportField, ValueType>> = {
  value: NUMBER,
  quantity: NUMBER,
  purchaseDate: DATE,
  warrantyEndDate: DATE,
};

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
  const [first, second] = type.formats;
  let firstOnlyCount = 0;
  let secondOnlyCount = 0;
  let ambiguity: Ambiguity | null = null;
  for (const text of type.selectEvidence(
    listColumnValues(table, columnIndex),
  )) {
    const firstReading = type.parse(text, first);
    const secondReading = type.parse(text, second);
    firstOnlyCount += Number(firstReading !== null && secondReading === null);
    secondOnlyCount += Number(firstReading === null && secondReading !== null);
    if (firstReading && secondReading && firstReading !== secondReading) {
      ambiguity ??= {
        example: text,
        options: [
          { format: first, reading: firstReading },
          { format: second, reading: secondReading },
        ],
      };
    }
  }

  const isEvidenceOneSided = firstOnlyCount > 0 !== secondOnlyCount > 0;
  return ambiguity && !isEvidenceOneSided
    ? { format: findNativeFormat(table, ambiguity), ambiguity }
    : {
        format: secondOnlyCount > firstOnlyCount ? second : first,
        ambiguity: null,
      };
}
