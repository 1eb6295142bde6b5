import type { PaperName } from '../paper';

/** The geometry of a sheet of adhesive labels, in millimeters. The labels are centered on it. */
export interface LabelFormat {
  label: string;
  /** The stationery code that sellers of compatible sheets quote. */
  productCode: string;
  paper: PaperName;
  columnCount: number;
  rowCount: number;
  widthMm: number;
  heightMm: number;
  columnGapMm: number;
  codeSizeMm: number;
  /** The name gets the largest of these sizes that fits. */
  nameSizesPt: number[];
  pathSizePt: number;
}

export const LABEL_FORMATS = {
  a4Small: {
    label: 'A4, 21 labels',
    productCode: 'Avery L7160 (63.5 × 38.1 mm)',
    paper: 'a4',
    columnCount: 3,
    rowCount: 7,
    widthMm: 63.5,
    heightMm: 38.1,
    columnGapMm: 2.54,
    codeSizeMm: 23,
    nameSizesPt: [12, 10, 8, 6.5],
    pathSizePt: 7,
  },
  a4Large: {
    label: 'A4, 8 labels',
    productCode: 'Avery L7165 (99.1 × 67.7 mm)',
    paper: 'a4',
    columnCount: 2,
    rowCount: 4,
    widthMm: 99.06,
    heightMm: 67.73,
    columnGapMm: 2.54,
    codeSizeMm: 36,
    nameSizesPt: [20, 16, 12, 9],
    pathSizePt: 10,
  },
  letterSmall: {
    label: 'Letter, 30 labels',
    productCode: 'Avery 5160 (2⅝ × 1 in)',
    paper: 'letter',
    columnCount: 3,
    rowCount: 10,
    widthMm: 66.675,
    heightMm: 25.4,
    columnGapMm: 3.175,
    codeSizeMm: 19.5,
    nameSizesPt: [11, 9, 7.5, 6.5],
    pathSizePt: 6.5,
  },
  letterLarge: {
    label: 'Letter, 10 labels',
    productCode: 'Avery 5163 (4 × 2 in)',
    paper: 'letter',
    columnCount: 2,
    rowCount: 5,
    widthMm: 101.6,
    heightMm: 50.8,
    columnGapMm: 4.763,
    codeSizeMm: 36,
    nameSizesPt: [20, 16, 12, 9],
    pathSizePt: 9,
  },
} satisfies Record<string, LabelFormat>;

export type LabelFormatName = keyof typeof LABEL_FORMATS;

export const LABEL_FORMAT_OPTIONS = Object.entries(LABEL_FORMATS).map(
  ([name, { label }]) => ({
    value: name as LabelFormatName,
    label,
  }),
);

export function countSheetLabels({
  columnCount,
  rowCount,
}: LabelFormat): number {
  return columnCount * rowCount;
}
