import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import omit from 'lodash/omit';

import { suggestMapping } from '@data/csv/columnMapping';
import { listOpenDecisions, resolveColumns } from '@data/csv/columns';
import { formatCellAddress } from '@data/csv/describeImport';
import { createAncestorLookup, planImport } from '@data/csv/planImport';
import { readCsvFile } from '@data/csv/readCsvFile';
import { UserError } from '@data/errors';
import { type Inventory, openInventory } from '@data/inventory/Inventory';

import { openBetterSqliteDatabase } from './database/betterSqliteDatabase';
import { createNodeFileStore } from './files/nodeFileStore';
import { createSharpImageResizer } from './files/sharpImageResizer';

interface Preview {
  things: object[];
  errors: { row: number | null; column: string | null; message: string }[];
}

const INTERNAL_KEYS = [
  'id',
  'parentId',
  'coverPhotoId',
  'geoPoint',
  'stored',
  'rowNumber',
];

async function previewFile(
  inventory: Inventory,
  filePath: string,
): Promise<Preview> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) {
    throw new UserError(`${filePath} is not a file.`);
  }
  const table = await readCsvFile(inventory.files, {
    uri: pathToFileURL(filePath).href,
    fileName: path.basename(filePath),
    bytes: stats.size,
  });
  const mapping = suggestMapping(table, 'USD');
  const columns = resolveColumns(table, mapping);
  const decisions = listOpenDecisions(columns, inventory.locale);
  if (decisions.length > 0) {
    return {
      things: [],
      errors: decisions.map(decision => ({ row: null, ...decision })),
    };
  }

  const plan = await planImport(inventory, {
    table,
    columns,
    currency: mapping.currency,
  });
  for (const notice of plan.notices) {
    console.error(`${formatCellAddress(notice)}: ${notice.message}`);
  }
  const getAncestorNames = createAncestorLookup(inventory.catalog, plan.drafts);
  return {
    things: plan.drafts.map(draft => ({
      ...omit(draft, INTERNAL_KEYS),
      ancestorNames: getAncestorNames(draft),
    })),
    errors: plan.problems,
  };
}

/** Prints what the app would import from a CSV file into an empty inventory. */
async function printPreview(inputPath: string): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'holdall-import-'));
  const files = createNodeFileStore(directory);
  const inventory = await openInventory({
    database: openBetterSqliteDatabase(':memory:'),
    files,
    imageResizer: createSharpImageResizer(files),
    locale: 'en-US',
  });
  // npm runs a script in the project's root; INIT_CWD is where the user typed it.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', inputPath);
  const preview = await previewFile(inventory, filePath)
    .catch((error: unknown): Preview => {
      if (!(error instanceof UserError)) {
        throw error;
      }
      return {
        things: [],
        errors: [{ row: null, column: null, message: error.message }],
      };
    })
    .finally(() => rm(directory, { recursive: true }));
  console.log(JSON.stringify(preview, null, 2));
  process.exitCode = preview.errors.length > 0 ? 1 : 0;
}

const [fileArgument] = process.argv.slice(2);
if (fileArgument) {
  void printPreview(fileArgument);
} else {
  console.error('Usage: npm run --silent import:preview -- FILE');
  process.exitCode = 2;
}
