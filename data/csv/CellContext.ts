import { quoteCell } from './cellText';
import type { Column } from './columns';
import type { CsvFormat } from './csvFormats';
import type { ImportRow, PathSegment } from './ImportRow';

export interface CellContext {
  row: ImportRow;
  column: Column;
  format: CsvFormat;
  defaultCurrency: string;
  /** The row's currency cell. */
  currencyText: string;
  /** Lets the rows of one location share its parsed path. */
  pathsByKey: Map<string, PathSegment[]>;
  addNotice(message: string): void;
}

/** What people type for "I don't know", and the accounting format's "$ -". */
const PLACEHOLDER = /^(n\/a|none|unknown|tbd|[$€£]? *[-–—?]+ *€?)$/i;

export function isBlank(text: string, { addNotice }: CellContext): boolean {
  if (PLACEHOLDER.test(text)) {
    addNotice(`${quoteCell(text)} is read as empty.`);
    return true;
  }
  return text === '';
}
