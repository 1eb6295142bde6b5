import upperFirst from 'lodash/upperFirst';

import { THING_KINDS, type ThingKind } from '@data/records/thing';

import { FIELD_LABELS, type ImportField } from './importFields';
import { parseEpochDate } from './parseDate';

/** `location` is a space at the top level and a container elsewhere. */
export type RowKind = ThingKind | 'location';

/** What is particular to one app's files. */
export interface CsvFormat {
  name: 'Holdall' | 'Homebox' | 'Sortly' | 'Inventory' | 'Spreadsheet';
  /** A file has this format when it has one of these header keys. */
  signature: RegExp;
  /** Header keys by field: the best match first, and locations outermost first. */
  headerKeys: Partial<Record<ImportField, string[]>>;
  /** Returns undefined for text that names no kind. */
  readKind(text: string): RowKind | undefined;
  splitPath(text: string): string[];
  getDetailLabel(header: string): string;
  /** Returns the empty string for a value that means "unset". */
  readDetail(header: string, text: string): string;
  /** Whether its app allows longer names and other quantities than Holdall does. */
  hasLooserLimits: boolean;
}

export const DETAIL_PREFIX = 'Detail: ';

/** Ignores case, separators and a unit in brackets: "Unit_Price (EUR):" is "unit price". */
export function toHeaderKey(header: string): string {
  return header
    .toLowerCase()
    .replace(/\([^()]*\)|\[[^[\]]*\]|[\s._:*/$€£-]/g, ' ')
    .replace(/#/g, ' #')
    .replace(/ +/g, ' ')
    .trim();
}

const KIND_BY_WORD = new Map<string, RowKind>([
  ...THING_KINDS.map(kind => [kind, kind] as const),
  ['room', 'space'],
  ['folder', 'location'],
  ['location', 'location'],
]);

/** A slash that separates, or one in a fraction, in "w/" or in "A/V", which does not. */
const SLASH = /\d\/(?=\d)|(?:^| )w\/|(?:^| )[a-z]\/[a-z](?= |$)|\//gi;

/** "›", " -> ", " > ", and ">" directly before a word, unlike in "Bolts >5 mm". */
const ARROW = /›| -?> |>(?![ \d])/;

/** A slash without a space before it is part of a name when the path has spaced ones. */
function splitAtSlashes(text: string): string[] {
  return text.includes(' / ')
    ? text.split(' /')
    : text.replace(SLASH, match => (match === '/' ? '\n' : match)).split('\n');
}

const SPREADSHEET: CsvFormat = {
  name: 'Spreadsheet',
  signature: /^/,
  headerKeys: {
    name: [
      'name',
      'item name',
      'item',
      'product name',
      'product',
      'title',
      'thing',
      'asset name',
      'object',
      'article',
      'items',
      'item description',
    ],
    location: [
      'building',
      'floor',
      'space',
      'room',
      'room area',
      'area',
      'location',
      'storage location',
      'path',
      'folder',
      'where',
    ],
    container: [
      'cabinet',
      'shelf',
      'drawer',
      'container',
      'box',
      'box #',
      'box no',
      'box number',
      'bin',
    ],
    quantity: ['quantity', 'qty', 'count', 'units', 'pcs'],
    value: [
      'unit price',
      'unit cost',
      'price',
      'purchase price',
      'cost',
      'value',
      'purchase cost',
      'price paid',
      'amount paid',
      'paid',
      'item value',
      'estimated value',
      'current value',
      'replacement value',
      'replacement cost',
    ],
    currency: ['currency'],
    purchaseDate: [
      'purchase date',
      'purchased',
      'date purchased',
      'date of purchase',
      'purchased on',
      'purchased date',
      'bought',
      'date bought',
      'acquired',
      'date acquired',
      'date',
    ],
    warrantyEndDate: [
      'warranty ends',
      'warranty end',
      'warranty end date',
      'warranty expires',
      'warranty expiry',
      'warranty expiration',
      'warranty until',
    ],
    serial: ['serial', 'serial number', 'serial no', 'serial #', 's n', 'sn'],
    description: ['description', 'item description'],
    notes: ['notes', 'note', 'comments', 'comment', 'remarks'],
    placeName: ['place name'],
    kind: ['kind', 'type'],
    id: ['id'],
    parent: ['parent id', 'parent', 'inside'],
  },
  readKind: text => KIND_BY_WORD.get(text.toLowerCase()),
  splitPath: text => text.split(ARROW).flatMap(splitAtSlashes),
  getDetailLabel: header => header,
  readDetail: (_header, text) => text,
  hasLooserLimits: false,
};

const HOLDALL: CsvFormat = {
  ...SPREADSHEET,
  name: 'Holdall',
  signature: /^holdall id$/,
  headerKeys: {
    ...SPREADSHEET.headerKeys,
    id: ['holdall id'],
    icon: [toHeaderKey(FIELD_LABELS.icon)],
    color: [toHeaderKey(FIELD_LABELS.color)],
    moreDetails: [toHeaderKey(FIELD_LABELS.moreDetails)],
  },
  splitPath: text => text.split(/ [›>] /),
  getDetailLabel: header => header.replace(/^detail: */i, ''),
};

const HOMEBOX_CUSTOM_FIELD = /^hb\.field\./i;

const HOMEBOX: CsvFormat = {
  name: 'Homebox',
  signature: /^hb (name|location|import ref)$/,
  headerKeys: {
    name: ['hb name'],
    location: ['hb location'],
    quantity: ['hb quantity'],
    value: ['hb purchase price'],
    purchaseDate: ['hb purchase date', 'hb purchase time'],
    warrantyEndDate: ['hb warranty expires'],
    serial: ['hb serial number'],
    description: ['hb description'],
    notes: ['hb notes'],
    kind: ['hb url'],
    id: ['hb import ref'],
    parent: ['hb parent import ref'],
  },
  readKind: url => (url.includes('/location/') ? 'location' : 'item'),
  splitPath: splitAtSlashes,
  getDetailLabel(header) {
    if (HOMEBOX_CUSTOM_FIELD.test(header) || !/^hb\./i.test(header)) {
      return header.replace(HOMEBOX_CUSTOM_FIELD, '');
    }
    const words = toHeaderKey(header).replace('hb ', '');
    return upperFirst(words.replace(/\bid\b/, 'ID').replace('labels', 'tags'));
  },
  readDetail(header, text) {
    if (HOMEBOX_CUSTOM_FIELD.test(header)) {
      return text;
    }
    if (/tags|labels/i.test(header)) {
      return text
        .split(';')
        .map(tag => tag.trim())
        .join(', ');
    }
    return /^(false|[0.-]+|0001-01-01.*)$/i.test(text) ? '' : text;
  },
  hasLooserLimits: true,
};

const SORTLY: CsvFormat = {
  ...SPREADSHEET,
  name: 'Sortly',
  signature: /^entry name$/,
  headerKeys: {
    name: ['entry name'],
    kind: ['entry type'],
    location: [
      'primary folder',
      ...[1, 2, 3, 4].map(level => `subfolder level${level}`),
    ],
    quantity: ['quantity'],
    value: ['price'],
    notes: ['notes'],
    serial: SPREADSHEET.headerKeys.serial,
    purchaseDate: ['purchase date'],
    warrantyEndDate: SPREADSHEET.headerKeys.warrantyEndDate,
    // Quantity × price.
    ignore: ['value'],
  },
  splitPath: text => [text],
  hasLooserLimits: true,
};

const INVENTORY: CsvFormat = {
  ...SPREADSHEET,
  name: 'Inventory',
  signature: /^(container id|purchase price currency|collection ref no)$/,
  headerKeys: {
    name: ['name'],
    kind: ['item type'],
    value: ['purchase price'],
    currency: ['purchase price currency'],
    purchaseDate: ['purchase date'],
    notes: ['notes'],
    color: ['icon color'],
    id: ['id'],
    parent: ['container id'],
    ignore: ['icon name', 'always show in collection'],
  },
  readKind: text => (/container/i.test(text) ? 'container' : 'item'),
  getDetailLabel: header => header.replace(/^serial$/i, 'Copy number'),
  readDetail: (header, text) =>
    /expiry date/i.test(header)
      ? (parseEpochDate(text) ?? text)
      : text.replace(/^'(?=\d+$)/, ''),
  hasLooserLimits: true,
};

const FORMATS = [HOLDALL, HOMEBOX, SORTLY, INVENTORY];

export function detectFormat(headers: string[]): CsvFormat {
  const keys = headers.map(toHeaderKey);
  const format = FORMATS.find(({ signature }) =>
    keys.some(key => signature.test(key)),
  );
  // Any spreadsheet can have a "Container ID" column.
  const isCoincidence = format === INVENTORY && !keys.includes('item type');
  return format && !isCoincidence ? format : SPREADSHEET;
}

const KNOWN_HEADER_KEYS = new Set(
  [...FORMATS, SPREADSHEET].flatMap(format =>
    Object.values(format.headerKeys).flat(),
  ),
);

export function countKnownHeaders(cells: string[]): number {
  return new Set(
    cells.map(toHeaderKey).filter(key => KNOWN_HEADER_KEYS.has(key)),
  ).size;
}
