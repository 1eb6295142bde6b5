import { formatDate } from '@data/values/calendarDate';

import { quoteCell } from './cellText';
import { type ColumnMapping, listColumnIndexes } from './columnMapping';
import { FIELD_LABELS, type ImportField } from './importFields';
import { IMPORT_MESSAGES } from './importMessages';
import type { CsvTable } from './parseTable';
import {
  type Ambiguity,
  detectColumnFormat,
  type ValueFormat,
} from './valueFormats';

/** A column of the file with the user's choices applied. */
export interface Column {
  index: number;
  header: string;
  field: ImportField;
  detailLabel: string;
  /** Null for a text column, and for an ambiguous one until the user answers. */
  format: ValueFormat | null;
  ambiguity: Ambiguity | null;
}

/** Returns the columns in reading order: by field, and locations outermost first. */
export function resolveColumns(
  table: CsvTable,
  mapping: ColumnMapping,
): Column[] {
  return (Object.keys(FIELD_LABELS) as ImportField[]).flatMap(field =>
    listColumnIndexes(table, mapping, field).map(index => {
      const header = table.headers[index] ?? '';
      const detected = detectColumnFormat(table, index, field);
      return {
        index,
        header,
        field,
        detailLabel: table.format.getDetailLabel(header).trim() || header,
        format: mapping.answers[index] ?? detected?.format ?? null,
        ambiguity: detected?.ambiguity ?? null,
      };
    }),
  );
}

export interface FormatQuestion {
  columnIndex: number;
  header: string;
  prompt: string;
  options: { format: ValueFormat; label: string; hint: string }[];
  answer: ValueFormat | null;
}

const FORMAT_HINTS: Record<ValueFormat, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
  '.': 'A point marks decimals',
  ',': 'A comma marks decimals',
};

function formatReading(
  reading: string,
  format: ValueFormat,
  locale: string,
): string {
  return format === '.' || format === ','
    ? reading.replace('.', ' point ')
    : formatDate(reading, locale, {
        year: 'numeric',
        month: 'long',
        day: 'numeric',
      });
}

export function listQuestions(
  columns: Column[],
  locale: string,
): FormatQuestion[] {
  return columns.flatMap(({ index, header, format: answer, ambiguity }) =>
    ambiguity
      ? {
          columnIndex: index,
          header,
          prompt: `What does ${quoteCell(ambiguity.example)} mean in ${quoteCell(header)}?`,
          options: ambiguity.options.map(({ format, reading }) => ({
            format,
            label: formatReading(reading, format, locale),
            hint: FORMAT_HINTS[format],
          })),
          answer,
        }
      : [],
  );
}

/** Returns what the user has to decide before the rows can be read. */
export function listOpenDecisions(
  columns: Column[],
  locale: string,
): { column: string | null; message: string }[] {
  const decisions = listQuestions(columns, locale)
    .filter(question => question.answer === null)
    .map(({ header, prompt, options }) => ({
      column: header,
      message: `${prompt} Choose ${options.map(option => option.label).join(' or ')}.`,
    }));
  return columns.some(column => column.field === 'name')
    ? decisions
    : [{ column: null, message: IMPORT_MESSAGES.nameMissing }, ...decisions];
}
