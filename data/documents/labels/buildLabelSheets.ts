import chunk from 'lodash/chunk';

import type { Catalog } from '@data/catalog/Catalog';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { COLORS } from '@data/design/tokens';
import { UserError } from '@data/errors';
import { formatCount } from '@data/values/formatCount';

import { type Html, html } from '../html';
import { MM_PER_POINT, PAPERS } from '../paper';
import type { PrintDocument } from '../PrintDocument';
import { estimateTextHeightMm, truncatePath } from '../textLayout';
import { countSheetLabels, type LabelFormat } from './labelFormats';
import { renderQrCode } from './qrCode';

const MAX_LABEL_COUNT = 1000;
const MAX_PATH_LENGTH = 40;
const PATH_LINE_COUNT = 2;
/** The white space beside the code, as a share of its size: four of its 33 modules. */
const QUIET_ZONE_RATIO = 0.125;

interface LabelOptions {
  format: LabelFormat;
  /** The first free label of the first sheet, counted from 1 along the rows. */
  startPosition: number;
  linkDomain: string | null;
}

/** Returns the space that a label has for the name, above its path. */
function getNameBox(format: LabelFormat): {
  widthMm: number;
  heightMm: number;
} {
  const paddingMm = format.codeSizeMm * QUIET_ZONE_RATIO;
  const pathHeightMm =
    PATH_LINE_COUNT *
    estimateTextHeightMm('x', format.pathSizePt, format.widthMm);
  return {
    widthMm: format.widthMm - format.codeSizeMm - 3 * paddingMm,
    heightMm: format.heightMm - 2 * paddingMm - pathHeightMm,
  };
}

function renderCss(format: LabelFormat): string {
  const { columnCount, rowCount, widthMm, heightMm, codeSizeMm } = format;
  const paddingMm = codeSizeMm * QUIET_ZONE_RATIO;
  const topMm =
    (PAPERS[format.paper].heightPt * MM_PER_POINT - rowCount * heightMm) / 2;
  const nameRules = format.nameSizesPt.map((sizePt, index) => {
    const lineCount = Math.floor(
      getNameBox(format).heightMm / estimateTextHeightMm('x', sizePt, widthMm),
    );
    return `.size-${index} { font-size: ${sizePt}pt; -webkit-line-clamp: ${lineCount}; }`;
  });
  return `
    .sheet {
      display: grid; justify-content: center; padding-top: ${topMm}mm;
      grid-template: repeat(${rowCount}, ${heightMm}mm) / repeat(${columnCount}, ${widthMm}mm);
      column-gap: ${format.columnGapMm}mm;
    }
    .label { display: flex; align-items: center; gap: ${paddingMm}mm; padding: 0 ${paddingMm}mm; overflow: hidden; color: black; }
    .label svg { flex: none; width: ${codeSizeMm}mm; height: ${codeSizeMm}mm; }
    .name, .path { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; }
    .name { font-weight: 700; }
    .path { font-size: ${format.pathSizePt}pt; -webkit-line-clamp: ${PATH_LINE_COUNT}; }
    ${nameRules.join('\n')}
    @media screen {
      .label { border-radius: 3mm; outline: 1.5pt solid ${COLORS.light.connector}; outline-offset: -2pt; }
      .used { background: ${COLORS.light.fill}; }
    }`;
}

/** Returns the index of the largest size at which `name` fits without a break inside a word. */
function chooseNameSize(name: string, format: LabelFormat): number {
  const { widthMm, heightMm } = getNameBox(format);
  const words = name.match(/[^\s\u2e80-\uffff-]+/g) ?? [];
  const index = format.nameSizesPt.findIndex(sizePt => {
    const measureHeight = (text: string): number =>
      estimateTextHeightMm(text, sizePt, widthMm);
    return (
      measureHeight(name) <= heightMm &&
      words.every(word => measureHeight(word) === measureHeight('x'))
    );
  });
  return index === -1 ? format.nameSizesPt.length - 1 : index;
}

function renderLabel(
  catalog: Catalog,
  thing: ThingSummary,
  { format, linkDomain }: LabelOptions,
): Html {
  return html`<div class="label">
    ${renderQrCode(thing.id, linkDomain)}
    <div>
      <p class="name size-${chooseNameSize(thing.name, format)}">
        ${thing.name}
      </p>
      <p class="path">
        ${truncatePath(catalog.formatPath(thing.parentId), MAX_PATH_LENGTH)}
      </p>
    </div>
  </div>`;
}

export function countLabelSheets(
  labelCount: number,
  { format, startPosition }: LabelOptions,
): number {
  return Math.ceil((labelCount + startPosition - 1) / countSheetLabels(format));
}

export function buildLabelSheets(
  catalog: Catalog,
  things: ThingSummary[],
  options: LabelOptions,
): PrintDocument {
  if (things.length > MAX_LABEL_COUNT) {
    throw new UserError(
      `Print up to ${formatCount(MAX_LABEL_COUNT, 'label')} at a time. Choose a space or fewer Things.`,
    );
  }
  const { format, startPosition } = options;
  const sheetSize = countSheetLabels(format);
  const cells = [
    ...Array.from(
      { length: startPosition - 1 },
      () => html`<div class="label used"></div>`,
    ),
    ...things.map(thing => renderLabel(catalog, thing, options)),
  ];
  return {
    title: 'Holdall labels',
    paper: format.paper,
    css: renderCss(format),
    pages: chunk(cells, sheetSize).map(sheetCells => {
      const freeCells = Array.from(
        { length: sheetSize - sheetCells.length },
        () => html`<div class="label"></div>`,
      );
      return html`<div class="sheet">${sheetCells}${freeCells}</div>`;
    }),
  };
}
