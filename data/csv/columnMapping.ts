import sortBy from 'lodash/sortBy';

import { toHeaderKey } from './csvFormats';
import { type ImportField, isRepeatable } from './importFields';
import { chooseCurrency, findCurrencies } from './parseAmount';
import { type CsvTable, listColumnValues } from './parseTable';
import type { ValueFormat } from './valueFormats';

/** The user's choices for one file. */
export interface ColumnMapping {
  /** The field of each column. */
  fields: ImportField[];
  /** The chosen format of each ambiguous column, by column index. */
  answers: Partial<Record<number, ValueFormat>>;
  /** The currency of an amount that names none. */
  currency: string;
}

function suggestFields(table: CsvTable): ImportField[] {
  const { format, headers } = table;
  const keys = headers.map(toHeaderKey);
  const fields = headers.map((): ImportField => 'detail');
  const isUsable = (field: ImportField, index: number): boolean =>
    field !== 'kind' || listColumnValues(table, index).every(format.readKind);

  for (const [name, headerKeys = []] of Object.entries(format.headerKeys)) {
    const field = name as ImportField;
    const indexes = headerKeys
      .map(key => keys.indexOf(key))
      .filter(index => fields[index] === 'detail' && isUsable(field, index));
    for (const index of isRepeatable(field) ? indexes : indexes.slice(0, 1)) {
      fields[index] = field;
    }
  }

  // Without a price per unit, Sortly's total is the only record of the value.
  if (format.name === 'Sortly' && !fields.includes('value')) {
    return fields.map(field => (field === 'ignore' ? 'detail' : field));
  }
  if (format.name !== 'Spreadsheet') {
    return fields;
  }
  return fields.map(field => {
    if (field === 'id' && !fields.includes('parent')) {
      return 'detail';
    }
    return field === 'description' && !fields.includes('name') ? 'name' : field;
  });
}

/** Reads the currency from a header such as "Price (EUR)" or "Cost £". */
function suggestCurrency(header: string, defaultCurrency: string): string {
  const symbol = /\(([^()]+)\)|\[([^[\]]+)\]|([$€£])/
    .exec(header)
    ?.slice(1)
    .join('');
  return chooseCurrency(findCurrencies(symbol ?? ''), defaultCurrency);
}

export function suggestMapping(
  table: CsvTable,
  defaultCurrency: string,
): ColumnMapping {
  const fields = suggestFields(table);
  const valueHeader = table.headers[fields.indexOf('value')] ?? '';
  return {
    fields,
    answers: {},
    currency: suggestCurrency(valueHeader, defaultCurrency),
  };
}

/** A column that had the same single-column field becomes a custom detail. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField,
): ColumnMapping {
  const fields = mapping.fields.map(other =>
    other === field && !isRepeatable(field) ? 'detail' : other,
  );
  fields[columnIndex] = field;
  return {
    ...mapping,
    fields,
    answers: { ...mapping.answers, [columnIndex]: undefined },
  };
}

/** Returns the columns that have `field`: known headers in their format's order, then others. */
export function listColumnIndexes(
  table: CsvTable,
  mapping: ColumnMapping,
  field: ImportField,
): number[] {
  const headerKeys = table.format.headerKeys[field] ?? [];
  const indexes = [...mapping.fields.keys()].filter(
    index => mapping.fields[index] === field,
  );
  return sortBy(indexes, index => {
    const rank = headerKeys.indexOf(toHeaderKey(table.headers[index] ?? ''));
    return rank === -1 ? headerKeys.length : rank;
  });
}
