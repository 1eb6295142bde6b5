import type { Catalog } from '@data/catalog/Catalog';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { COLORS } from '@data/design/tokens';
import { describeContentCount, joinPhrases } from '@data/things/describeThing';
import { formatDate } from '@data/values/calendarDate';

import { html } from '../html';
import {
  getPageCapacityMm,
  PAGE_FRAME_CSS,
  renderFramedPages,
} from '../pageFrame';
import { type Block, paginateBlocks } from '../paginateBlocks';
import type { PaperName } from '../paper';
import type { PrintDocument } from '../PrintDocument';
import { listDepthFirst } from '../scope';
import { estimateTextHeightMm, truncatePath } from '../textLayout';
import { renderQrCode } from './qrCode';

const CODE_SIZE_MM = 40;
const TITLE_WIDTH_MM = 130;
const NAME_WIDTH_MM = 130;
const MAX_INDENT_LEVEL = 3;
const MAX_PATH_LENGTH = 120;

const CSS = `${PAGE_FRAME_CSS}
  header { display: flex; align-items: center; gap: 8mm; margin-bottom: 8mm; }
  header div { flex: 1; }
  header svg { width: ${CODE_SIZE_MM}mm; height: ${CODE_SIZE_MM}mm; }
  h1 { font-size: 32pt; }
  h1.long { font-size: 18pt; }
  header .caption { font-size: 12pt; }
  .row { grid-template-columns: 1fr 22mm; padding: 2mm 0; font-size: 12pt; }
  .entry { display: flex; gap: 3mm; }
  .checkbox { flex: none; width: 4mm; height: 4mm; margin-top: 0.7mm; border: 1pt solid ${COLORS.light.outline}; border-radius: 1mm; }
  .container, .space { font-weight: 700; }
  .level-1 { padding-left: 7mm; }
  .level-2 { padding-left: 14mm; }
  .level-3 { padding-left: 21mm; }`;

const COLUMNS: Block = {
  heightMm: 7,
  content: html`<div class="row columns">
    <span>Thing</span><span class="number">Quantity</span>
  </div>`,
};

interface ContentsSheetOptions {
  paper: PaperName;
  linkDomain: string | null;
  today: string;
  locale: string;
}

function createHeader(
  catalog: Catalog,
  parent: ThingSummary,
  linkDomain: string | null,
): Block {
  const isLong =
    estimateTextHeightMm(parent.name, 32, TITLE_WIDTH_MM) > CODE_SIZE_MM;
  const caption = joinPhrases([
    truncatePath(catalog.formatPath(parent.parentId), MAX_PATH_LENGTH),
    describeContentCount(catalog, parent.id),
  ]);
  const textHeightMm =
    estimateTextHeightMm(parent.name, isLong ? 18 : 32, TITLE_WIDTH_MM) +
    estimateTextHeightMm(caption, 12, TITLE_WIDTH_MM);
  return {
    heightMm: Math.max(CODE_SIZE_MM, textHeightMm + 4) + 8,
    content: html`<header>
      <div>
        <p class="eyebrow">Contents</p>
        <h1 class="${isLong && 'long'}">${parent.name}</h1>
        <p class="caption">${caption}</p>
      </div>
      ${renderQrCode(parent.id, linkDomain)}
    </header>`,
  };
}

function createRow(thing: ThingSummary, level: number): Block {
  return {
    heightMm: estimateTextHeightMm(thing.name, 12, NAME_WIDTH_MM) + 4.3,
    continuation: COLUMNS,
    content: html`<div class="row">
      <div
        class="entry ${thing.kind} level-${Math.min(level, MAX_INDENT_LEVEL)}"
      >
        <span class="checkbox"></span><span>${thing.name}</span>
      </div>
      <span class="number">${thing.quantity}</span>
    </div>`,
  };
}

/** A checklist of everything inside `parent`. It goes on a box, so it shows no values. */
export function buildContentsSheet(
  catalog: Catalog,
  parent: ThingSummary,
  { paper, linkDomain, today, locale }: ContentsSheetOptions,
): PrintDocument {
  const childDepth = catalog.getAncestors(parent.id).length + 1;
  const rows = listDepthFirst(catalog, catalog.getChildren(parent.id)).map(
    thing =>
      createRow(thing, catalog.getAncestors(thing.id).length - childDepth),
  );
  const title = `Contents of ${parent.name}`;
  const pages = paginateBlocks(
    [createHeader(catalog, parent, linkDomain), COLUMNS, ...rows],
    getPageCapacityMm(paper),
  );
  return {
    title,
    paper,
    css: CSS,
    pages: renderFramedPages(pages, `${formatDate(today, locale)} · ${title}`),
  };
}
