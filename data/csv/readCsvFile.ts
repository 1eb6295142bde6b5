import { UserError } from '@data/errors';
import type { FileStore, SourceFile } from '@data/files/FileStore';
import { readText } from '@data/files/readText';
import { formatBytes } from '@data/values/formatCount';

import { CSV_LIMITS, type CsvTable, parseTable } from './parseTable';

export async function readCsvFile(
  files: FileStore,
  source: SourceFile,
): Promise<CsvTable> {
  if (source.bytes > CSV_LIMITS.fileBytes) {
    throw new UserError(
      `“${source.fileName}” is larger than ${formatBytes(CSV_LIMITS.fileBytes)}. Split it into smaller files.`,
    );
  }
  const text = await readText(files, source.uri);
  if (text === null) {
    throw new UserError(
      `“${source.fileName}” isn’t UTF-8 text. Open it in your spreadsheet app and save it as “CSV UTF-8”.`,
    );
  }
  return parseTable(source.fileName, text);
}
