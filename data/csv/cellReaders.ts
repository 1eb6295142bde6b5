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
import type { DecimalSeparator } from '@data/values/amountInput';
import { formatCount } from '@data/values/formatCount';
import { findAmountProblem, normalizeAmount } from '@data/values/money';

import { isGarbled, isSameText, quoteCell, truncateText } from './cellText';
import type { Column } from './columns';
import type { CsvFormat } from './csvFormats';
import type { ImportField } from './importFields';
import type { ImportRow, PathSegment } from './ImportRow';
import {
  chooseCurrency,
  findCurrencies,
  parseNumber,
  splitAmount,
} from './parseAmount';
import { type DateOrder, parseDate, parseEpochDate } from './parseDate';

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

/** Writes a cell to `context.row`. Throws a UserError when the cell is invalid. */
type CellReader = (text: string, context: CellContext) => void;

/** What people type for "I don't know". */
const PLACEHOLDER = /^(n\/a|none|unknown|tbd|[-–—?]+)$/i;

function checkText(text: string, maxLength = Infinity): string {
  if (isGarbled(text)) {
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

function isBlank(text: string, { addNotice }: CellContext): boolean {
  if (PLACEHOLDER.test(text)) {
    addNotice(`${quoteCell(text)} is read as empty.`);
    return true;
  }
  return text === '';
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

function readQuantity(text: string, context: CellContext): void {
  const { row, column, format } = context;
  const decimal = isBlank(text, context)
    ? '1'
    : parseNumber(text, column.format as DecimalSeparator);
  const quantity = Number(decimal);
  if (
    Number.isInteger(quantity) &&
    quantity >= 1 &&
    quantity <= LIMITS.quantity
  ) {
    row.fields.quantity = quantity;
  } else if (decimal === null || !format.hasLooserLimits) {
    throw new UserError(
      `${quoteCell(text)} isn't a whole number from 1 to ${LIMITS.quantity.toLocaleString('en')}.`,
    );
  } else if (row.kind !== 'location') {
    row.details.push({ label: 'Quantity', value: decimal });
    context.addNotice(
      `${quoteCell(text)} is kept as a detail, and the quantity is 1.`,
    );
  }
}

function getRowCurrency({
  row,
  currencyText,
  defaultCurrency,
}: CellContext): string {
  const fallback = row.stored?.currency ?? defaultCurrency;
  return chooseCurrency(findCurrencies(currencyText), fallback);
}

function readCurrency(text: string, context: CellContext): void {
  if (
    text !== '' &&
    !findCurrencies(text) &&
    text !== context.row.stored?.currency
  ) {
    throw new UserError(
      `${quoteCell(text)} isn't a currency code, such as EUR.`,
    );
  }
}

function readValue(text: string, context: CellContext): void {
  const { row, column, format, currencyText } = context;
  const rowCurrency = getRowCurrency(context);
  if (isBlank(text, context)) {
    row.fields.value = null;
    row.fields.currency = rowCurrency;
    return;
  }
  const { numberText, currencies } = splitAmount(text);
  const currency = chooseCurrency(currencies, rowCurrency);
  const amount = parseNumber(numberText, column.format as DecimalSeparator);
  if (amount === null) {
    throw new UserError(
      `${quoteCell(text)} isn't an amount like 84${column.format}50.`,
    );
  }
  const problem =
    currencyText && currency !== rowCurrency
      ? `The row's currency is ${rowCurrency}`
      : findAmountProblem(amount, currency);
  if (problem) {
    throw new UserError(`${quoteCell(text)} can't be used. ${problem}.`);
  }
  row.fields.currency = currency;
  if (format.name === 'Homebox' && amount === '0') {
    row.fields.value = null;
    return;
  }
  // A stored "140" is the same amount as "140.00".
  const storedValue =
    row.stored?.currency === currency ? row.stored.value : null;
  const isUnchanged =
    storedValue !== null && parseNumber(storedValue, '.') === amount;
  row.fields.value = isUnchanged
    ? storedValue
    : normalizeAmount(amount, currency);
}

function readDate(text: string, context: CellContext): void {
  const { row, column, format } = context;
  const field = column.field as 'purchaseDate' | 'warrantyEndDate';
  if (
    isBlank(text, context) ||
    (format.name === 'Homebox' && text.startsWith('0001-01-01'))
  ) {
    row.fields[field] = null;
    return;
  }
  const date =
    (format.name === 'Inventory' && parseEpochDate(text)) ||
    parseDate(text, column.format as DateOrder);
  if (!date) {
    const example = column.format === 'dayFirst' ? '31/03/2024' : '03/31/2024';
    throw new UserError(
      `${quoteCell(text)} isn't a date like 2024-03-31 or ${example}.`,
    );
  }
  row.fields[field] = date;
}

function readKind(text: string, { row, format }: CellContext): void {
  const kind = text === '' ? null : format.readKind(text);
  if (kind === undefined) {
    throw new UserError(`${quoteCell(text)} isn't Item, Container or Space.`);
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
    addNotice("Doesn't fit in a detail, so it goes to the notes.");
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
