import sortBy from 'lodash/sortBy';
import { v4 as createUuid } from 'uuid';

import type { Catalog } from '@data/catalog/Catalog';
import { idSchema } from '@data/records/fieldSchemas';
import { LIMITS } from '@data/records/limits';
import { createThingFields } from '@data/records/thing';
import { HIERARCHY_MESSAGES } from '@data/things/hierarchy';
import { repairHierarchy } from '@data/things/repairHierarchy';

import { normalizeCsvText, quoteCell, truncateText } from './cellText';
import type { CsvFormat } from './csvFormats';
import { type Draft, DraftTree, getLocationKind } from './DraftTree';
import type { ImportRow, RowMessage } from './ImportRow';

interface BuildDraftsOptions {
  catalog: Catalog;
  format: CsvFormat;
  currency: string;
  rows: ImportRow[];
}

/** Finds the row that each row's parent cell names: by ID, or else by name. */
function linkParentRows(rows: ImportRow[]): Map<ImportRow, ImportRow> {
  const children = rows.filter(row => row.parentReference !== '');
  const candidates = children.length > 0 ? [...rows].reverse() : [];
  const rowsById = new Map(candidates.map(row => [row.reference, row]));
  const rowsByName = new Map(candidates.map(row => [row.fields.name, row]));
  const parentRows = new Map<ImportRow, ImportRow>();
  for (const row of children) {
    const parentRow =
      rowsById.get(row.parentReference) ?? rowsByName.get(row.parentReference);
    if (parentRow) {
      parentRows.set(row, parentRow);
    }
  }
  return parentRows;
}

/** An item that holds something is a container, and a new holder of a space is a space. */
function widenParentKinds(drafts: Map<string, Draft>): void {
  for (const draft of drafts.values()) {
    let parent = drafts.get(draft.parentId ?? '');
    if (parent?.kind === 'item') {
      parent.kind = 'container';
    }
    while (draft.kind === 'space' && parent?.rowNumber === null) {
      parent.kind = 'space';
      parent = drafts.get(parent.parentId ?? '');
    }
  }
}

/** Gives each row an id, a kind and a parent, and drafts the locations that are missing. */
export function buildDrafts({
  catalog,
  format,
  currency,
  rows,
}: BuildDraftsOptions): { drafts: Draft[]; notices: RowMessage[] } {
  const tree = new DraftTree(catalog, currency);
  const notices: RowMessage[] = [];
  const isOwnFormat = format.name === 'Holdall';
  const parentRows = linkParentRows(rows);
  const referencedRows = new Set(parentRows.values());
  const hasOwnId = (row: ImportRow): boolean =>
    isOwnFormat &&
    (row.stored !== undefined || idSchema.safeParse(row.reference).success);
  const idsByRow = new Map(
    rows.map(row => [row, hasOwnId(row) ? row.reference : createUuid()]),
  );
  const storedPaths = new Map<string | null, string>();

  function addNotice(row: number, message: string): void {
    notices.push({ row, column: null, message });
  }

  function isStoredPath(parentId: string | null, pathText: string): boolean {
    const path =
      storedPaths.get(parentId) ??
      normalizeCsvText(catalog.formatPath(parentId));
    storedPaths.set(parentId, path);
    return path === pathText;
  }

  /** An exported row has a parent ID and a path. The path wins once the user edits it. */
  function findExportedParentId(row: ImportRow): string | null | undefined {
    const { parentReference, path, pathText, stored } = row;
    const parentRow = parentRows.get(row);
    const rowPath =
      parentRow &&
      [parentRow.pathText, parentRow.fields.name].filter(Boolean).join(' › ');
    if (parentRow && (!path || rowPath === pathText)) {
      return idsByRow.get(parentRow);
    }
    if (
      catalog.getThing(parentReference) &&
      (!path || isStoredPath(parentReference, pathText))
    ) {
      return parentReference;
    }
    return stored && (!path || isStoredPath(stored.parentId, pathText))
      ? stored.parentId
      : undefined;
  }

  function findParentId(row: ImportRow): string | null {
    const { parentReference, path, reference } = row;
    const parentId = isOwnFormat
      ? findExportedParentId(row)
      : idsByRow.get(parentRows.get(row) as ImportRow);
    if (parentId !== undefined) {
      return parentId;
    }
    if (parentReference === '' || isOwnFormat) {
      return tree.resolvePath(path ?? []);
    }
    if (reference === '' && format.name === 'Spreadsheet') {
      const name = truncateText(parentReference, LIMITS.nameLength);
      return tree.resolvePath([...(path ?? []), { name, kind: 'location' }]);
    }
    addNotice(
      row.rowNumber,
      `Its parent ${quoteCell(parentReference)} isn’t among the imported rows.`,
    );
    return tree.resolvePath(path ?? []);
  }

  function buildDraft(row: ImportRow): void {
    const { rowNumber, fields, stored } = row;
    const parentId = findParentId(row);
    const kind =
      row.kind === 'location'
        ? getLocationKind(parentId)
        : (row.kind ?? stored?.kind ?? 'item');
    const sameNameThing = stored
      ? undefined
      : tree.findStoredThing(parentId, fields.name);
    const isSameLocation =
      sameNameThing && sameNameThing.kind !== 'item' && kind !== 'item';
    if (isSameLocation && !referencedRows.has(row) && !hasOwnId(row)) {
      addNotice(
        rowNumber,
        `${quoteCell(fields.name)} already exists and stays as it is.`,
      );
      return;
    }
    if (sameNameThing) {
      addNotice(
        rowNumber,
        `You already have ${quoteCell(fields.name)} there. This adds another.`,
      );
    }
    const id = idsByRow.get(row) as string;
    const base = stored ? { ...stored } : createThingFields({ currency });
    const canBecomeLocation =
      row.kind === null && format.name === 'Spreadsheet';
    tree.addDraft(
      Object.assign(base, fields, { id, kind, parentId, stored, rowNumber }),
      kind !== 'item' || canBecomeLocation,
    );
  }

  // Outer rows come first, so that a path finds the row that describes its location.
  sortBy(rows, row => row.path?.length ?? 0).forEach(buildDraft);
  widenParentKinds(tree.drafts);
  for (const [id, problem] of repairHierarchy(catalog, tree.drafts)) {
    const rowNumber = tree.drafts.get(id)?.rowNumber;
    if (rowNumber) {
      addNotice(
        rowNumber,
        `${HIERARCHY_MESSAGES[problem]}, so it goes to the top level.`,
      );
    }
  }
  return {
    drafts: sortBy([...tree.drafts.values()], draft => draft.rowNumber ?? 0),
    notices,
  };
}
