import { readFileSync } from 'node:fs';
import path from 'node:path';

import { applyImport } from '@data/csv/applyImport';
import { type ColumnMapping, suggestMapping } from '@data/csv/columnMapping';
import { resolveColumns } from '@data/csv/columns';
import { parseTable } from '@data/csv/parseTable';
import { planImport } from '@data/csv/planImport';
import { selectRecords } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';

import { createTestInventory } from './testInventory';

export function readCsvFixture(fileName: string) {
  return readFileSync(
    path.join(__dirname, '../fixtures/csv', fileName),
    'utf8',
  );
}

export function suggestColumns(
  text: string,
  choices: Partial<ColumnMapping> = {},
) {
  const table = parseTable('things.csv', text);
  const mapping = { ...suggestMapping(table, 'USD'), ...choices };
  return {
    table,
    columns: resolveColumns(table, mapping),
    currency: mapping.currency,
  };
}

/** Plans `text` with its suggested mapping, by default for an empty inventory. */
export async function planCsv(
  text: string,
  inventory?: Inventory,
  choices?: Partial<ColumnMapping>,
) {
  return planImport(
    inventory ?? (await createTestInventory()),
    suggestColumns(text, choices),
  );
}

/** Returns the stored Things, each with its `path`, ordered by path and name. */
export async function listThings({ database, catalog }: Inventory) {
  const things = await selectRecords(
    database,
    'things',
    'WHERE deletedAt IS NULL',
  );
  const getKey = (thing: { path: string; name: string }) =>
    `${thing.path}\n${thing.name}`;
  return things
    .map(thing => ({ ...thing, path: catalog.formatPath(thing.parentId) }))
    .sort((a, b) => (getKey(a) < getKey(b) ? -1 : 1));
}

export async function importCsv(
  text: string,
  target?: Inventory,
  choices?: Partial<ColumnMapping>,
) {
  const inventory = target ?? (await createTestInventory());
  const plan = await planCsv(text, inventory, choices);
  const changes = await applyImport(inventory, plan.drafts);
  const things = await listThings(inventory);
  return {
    inventory,
    plan,
    changes,
    things,
    /** Each Thing as "Garage › Box (container)". */
    outline: things.map(
      thing =>
        `${[thing.path, thing.name].filter(Boolean).join(' › ')} (${thing.kind})`,
    ),
    getThing: (name: string) => things.find(thing => thing.name === name),
  };
}
