import { useMemo, useState } from 'react';

import { useInventory } from '@data/hooks/useInventory';

import { assignField, suggestMapping } from './columnMapping';
import {
  type Column,
  type FormatQuestion,
  listOpenDecisions,
  listQuestions,
  resolveColumns,
} from './columns';
import { listColumnExamples } from './describeImport';
import { type ImportField, listFieldOptions } from './importFields';
import type { CsvTable } from './parseTable';
import type { ValueFormat } from './valueFormats';

export interface ColumnChoice {
  index: number;
  header: string;
  example: string;
  field: ImportField;
  options: { value: ImportField; label: string }[];
}

export interface ColumnMappingState {
  table: CsvTable;
  columns: Column[];
  /** The columns in the file's order, for display. */
  choices: ColumnChoice[];
  questions: FormatQuestion[];
  currency: string;
  /** Whether an amount can need `currency`. */
  usesCurrency: boolean;
  hasName: boolean;
  isComplete: boolean;
  setField(columnIndex: number, field: ImportField): void;
  setAnswer(columnIndex: number, format: ValueFormat): void;
  setCurrency(currency: string): void;
}

/** Holds the user's choices for one file. Mount it again for another `table`. */
export function useColumnMapping(
  table: CsvTable,
  defaultCurrency: string,
): ColumnMappingState {
  const { locale } = useInventory();
  const [suggested] = useState(() => suggestMapping(table, defaultCurrency));
  const [mapping, setMapping] = useState(suggested);
  const examples = useMemo(() => listColumnExamples(table), [table]);
  const columns = useMemo(
    () => resolveColumns(table, mapping),
    [table, mapping],
  );

  return {
    table,
    columns,
    choices: mapping.fields.map((field, index) => ({
      index,
      header: table.headers[index] ?? '',
      example: examples[index] ?? '',
      field,
      options: listFieldOptions(suggested.fields[index] ?? field),
    })),
    questions: listQuestions(columns, locale),
    currency: mapping.currency,
    usesCurrency:
      mapping.fields.includes('value') && !mapping.fields.includes('currency'),
    hasName: mapping.fields.includes('name'),
    isComplete: listOpenDecisions(columns, locale).length === 0,
    setField: (index, field) =>
      setMapping(current => assignField(current, index, field)),
    setAnswer: (index, format) =>
      setMapping(current => ({
        ...current,
        answers: { ...current.answers, [index]: format },
      })),
    setCurrency: currency => setMapping(current => ({ ...current, currency })),
  };
}
