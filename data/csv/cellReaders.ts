import { z } from 'zod';

import { UserError } from '@data/errors';
import { fitsLength } from '@data/records/fieldSchemas';
import { LIMITS } from '@data/records/limits';
import {
  type Detail,
  detailSchema,
  THING_COLORS,
  thingShape,
} from '@data/records/thing';
import { HIERARCHY_MESSAGES } from '@data/things/hierarchy';
import { formatCount } from '@data/values/formatCount';

import { type CellContext, isBlank } from './CellContext';
import {
  hasInvalidCharacter,
  isSameText,
  quoteCell,
  truncateText,
} from './cellText';
import type { ImportField } from './importFields';
import type { PathSegment } from './ImportRow';
import {
  readCurrency,
  readDate,
  readQuantity,
  readValue,
} from './valueReaders';

/** Writes a cell to `context.row`. Throws a UserError when the cell is invalid. */
type CellReader = (text: string, context: CellContext) => void;

function checkText(text: string, maxLength = Infinity): string {
  if (hasInvalidCharacter(text)) {
    throw new UserError(
      'Has a damaged or invisible character. Retype it in the file.',
    );
  }
  if (!fitsLength(text, maxLength)) {
    throw new UserError(
      `Has ${formatCount([...text].length, 'character')}. The limit is ${maxLength.toLocaleString('en')}.`,
    );
  }
  return text;
}

function createTextReader(
  field: 'name' | 'description' | 'notes' | 'serial' | 'placeName',
  maxLength: number,
): CellReader {
  return (text, { row }) => {
    const storedText = row.stored?.[field];
    const isUnchanged = storedText && isSameText(storedText, text);
    const fields: Partial<Record<typeof field, string | null>> = row.fields;
    fields[field] = isUnchanged
      ? storedText
      : checkText(text, maxLength) || null;
  };
}

const readShortName = createTextReader('name', LIMITS.nameLength);

function readName(text: string, context: CellContext): void {
  if (text === '') {
    throw new UserError('Is empty. Every Thing needs a name.');
  }
  if (context.format.hasLooserLimits && !fitsLength(text, LIMITS.nameLength)) {
    context.row.fields.name = truncateText(checkText(text), LIMITS.nameLength);
    context.row.overflowLines.push(`Name: ${text}`);
    context.addNotice('Is shortened. The full name goes to the notes.');
  } else {
    readShortName(text, context);
  }
}

function parsePath(
  text: string,
  { row, column, format }: CellContext,
): PathSegment[] {
  const kind = column.field === 'container' ? 'container' : 'location';
  const names = kind === 'container' ? [text] : format.splitPath(text);
  const path = [...(row.path ?? [])];
  for (const name of names.map(part => part.trim()).filter(Boolean)) {
    path.push({ name: checkText(name, LIMITS.nameLength), kind });
  }
  if (path.length >= LIMITS.nestingDepth) {
    throw new UserError(`${HIERARCHY_MESSAGES.tooDeep}.`);
  }
  return path;
}

function readPath(text: string, context: CellContext): void {
  const { row, column, format, pathsByKey } = context;
  if (format.name !== 'Holdall' && isBlank(text, context)) {
    row.path ??= [];
    return;
  }
  row.pathKey += `${column.index}:${text}\0`;
  row.pathText = text;
  row.path = pathsByKey.get(row.pathKey) ?? parsePath(text, context);
  pathsByKey.set(row.pathKey, row.path);
}

function readKind(text: string, { row, format }: CellContext): void {
  const kind = text === '' ? null : format.readKind(text);
  if (kind === undefined) {
    throw new UserError(`${quoteCell(text)} isn’t Item, Container or Space.`);
  }
  row.kind = kind;
}

function readDetail(
  text: string,
  { row, column, format, addNotice }: CellContext,
): void {
  const value = text && format.readDetail(column.header, text);
  if (value === '') {
    return;
  }
  const label = column.detailLabel;
  if (!row.stored?.details.some(detail => detail.value === value)) {
    checkText(label + value);
  }
  if (
    fitsLength(label, LIMITS.detailLabelLength) &&
    fitsLength(value, LIMITS.detailValueLength) &&
    row.details.length < LIMITS.detailCount
  ) {
    row.details.push({ label, value });
  } else {
    row.overflowLines.push(`${label}: ${value}`);
    addNotice('Doesn’t fit in a detail, so it goes to the notes.');
  }
}

function parseDetails(text: string): Detail[] {
  try {
    return z.array(detailSchema).parse(JSON.parse(text));
  } catch {
    throw new UserError(
      'Was changed and can’t be read. Undo the change or empty the cell.',
    );
  }
}

/** A row's cells are read in this order: the quantity depends on the kind. */
export const CELL_READERS: Record<ImportField, CellReader | null> = {
  name: readName,
  kind: readKind,
  location: readPath,
  container: readPath,
  quantity: readQuantity,
  currency: readCurrency,
  value: readValue,
  purchaseDate: readDate,
  warrantyEndDate: readDate,
  serial: createTextReader('serial', LIMITS.serialLength),
  description: createTextReader('description', LIMITS.descriptionLength),
  notes: createTextReader('notes', LIMITS.notesLength),
  placeName: createTextReader('placeName', LIMITS.placeNameLength),
  icon(text, { row }) {
    row.fields.icon = (text && thingShape.icon.safeParse(text).data) || null;
  },
  color(text, { row }) {
    row.fields.color =
      THING_COLORS.find(color => color === text.toLowerCase()) ?? null;
  },
  parent(text, { row }) {
    row.parentReference = text;
  },
  detail: readDetail,
  moreDetails(text, { row }) {
    if (text !== '') {
      row.details.push(...parseDetails(text));
    }
  },
  id: null,
  ignore: null,
};
