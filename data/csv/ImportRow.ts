import type { Detail, Thing, ThingFields } from '@data/records/thing';

import type { RowKind } from './csvFormats';

/** Something to tell the user about one cell, or about a row when `column` is null. */
export interface RowMessage {
  row: number;
  column: string | null;
  message: string;
}

export interface PathSegment {
  name: string;
  kind: 'location' | 'container';
}

/** One valid row, before it has an id and a parent. */
export interface ImportRow {
  rowNumber: number;
  /** The Thing that the row's Holdall ID names. */
  stored: Thing | undefined;
  /** The row's ID in its file, or the empty string. */
  reference: string;
  parentReference: string;
  /** Null when no column gives a location. */
  path: PathSegment[] | null;
  /** The location cell as written. */
  pathText: string;
  /** Identifies the cells that `path` is made of. */
  pathKey: string;
  kind: RowKind | null;
  /** The fields that the file has columns for. */
  fields: Partial<ThingFields> & Pick<ThingFields, 'name'>;
  details: Detail[];
  /** Text too long for its field, as lines for the notes. */
  overflowLines: string[];
}
