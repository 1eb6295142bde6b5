import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';

import { formatDate } from '@data/values/calendarDate';
import { formatCount } from '@data/values/formatCount';
import { formatMoney } from '@data/values/formatMoney';
import { formatNames } from '@data/values/formatNames';
import { type Money, sumValues } from '@data/values/money';

import { type Html, html } from '../html';
import type { Block } from '../paginateBlocks';
import { estimateTextHeightMm, truncatePath } from '../textLayout';
import type { ReportItem, ReportSection } from './readReport';
import { PHOTO_SIZE_MM } from './reportCss';

export const MAX_PATH_LENGTH = 120;
export const AMOUNT_LINE_HEIGHT_MM = 4.7;
const MISSING_TEXT = '–';
const MAX_DESCRIPTION_LENGTH = 200;
const MAX_RECEIPT_COUNT = 5;
const MAX_RECEIPT_NAME_LENGTH = 80;
const DETAILS_WIDTH_MM = 57;
const HEADING_WIDTH_MM = 150;

interface ItemContext {
  locale: string;
  /** Data URIs by attachment id. */
  photoUris: Map<string, string>;
}

/** Renders one amount a line. */
export function renderTotals(totals: Money[], locale: string): Html {
  const lines = totals.map(total => html`<p>${formatMoney(total, locale)}</p>`);
  return html`<div class="number">
    ${lines.length > 0 ? lines : MISSING_TEXT}
  </div>`;
}

function describeReceipts(receiptNames: string[]): string {
  const names = receiptNames.map(name =>
    truncate(name, { length: MAX_RECEIPT_NAME_LENGTH }),
  );
  return formatNames(names, MAX_RECEIPT_COUNT);
}

function listDetails(item: ReportItem): { label: string; text: string }[] {
  return [
    {
      label: '',
      text: truncate(item.description ?? '', {
        length: MAX_DESCRIPTION_LENGTH,
      }),
    },
    { label: 'In: ', text: truncatePath(item.containerPath, MAX_PATH_LENGTH) },
    { label: 'Serial: ', text: item.serial ?? '' },
    {
      label: item.receiptNames.length > 1 ? 'Receipts: ' : 'Receipt: ',
      text: describeReceipts(item.receiptNames),
    },
  ].filter(({ text }) => text !== '');
}

function renderPhoto({ cover }: ReportItem, { photoUris }: ItemContext): Html {
  const uri = cover && photoUris.get(cover.id);
  return uri
    ? html`<img class="photo" alt="" src="${uri}" />`
    : html`<div class="photo caption">
        ${cover ? 'Photo not available' : 'No photo'}
      </div>`;
}

function createRow(
  item: ReportItem,
  itemNumber: number,
  context: ItemContext,
): Block {
  const { locale } = context;
  const details = listDetails(item);
  const textHeightMm =
    estimateTextHeightMm(item.name, 10, DETAILS_WIDTH_MM) +
    sumBy(details, ({ label, text }) =>
      estimateTextHeightMm(label + text, 8, DETAILS_WIDTH_MM),
    );
  return {
    heightMm: Math.max(PHOTO_SIZE_MM, textHeightMm) + 4.3,
    content: html`<div class="row item">
      <span class="caption">${itemNumber}</span>
      ${renderPhoto(item, context)}
      <div>
        <h3>${item.name}</h3>
        ${details.map(({ label, text }) => html`<p class="caption">${label}<b>${text}</b></p>`)}
      </div>
      <span
        >${item.purchaseDate ? formatDate(item.purchaseDate, locale) : MISSING_TEXT}</span
      >
      <span class="number">${item.quantity}</span>
      ${renderTotals(sumValues([{ ...item, quantity: 1 }]), locale)}
      <strong>${renderTotals(sumValues([item]), locale)}</strong>
    </div>`,
  };
}

function createHeading(title: string, caption: string): Block {
  return {
    heightMm: estimateTextHeightMm(title, 14, HEADING_WIDTH_MM) + 15,
    content: html`<div class="heading">
        <h2>${title}</h2>
        <span class="caption">${caption}</span>
      </div>
      <div class="row item columns">
        <span>No.</span><span>Photo</span><span>Description</span
        ><span>Purchased</span> <span class="number">Qty</span
        ><span class="number">Value each</span><span class="number">Total</span>
      </div>`,
  };
}

function createSubtotal(totals: Money[], locale: string): Block {
  return {
    heightMm: Math.max(1, totals.length) * AMOUNT_LINE_HEIGHT_MM + 2,
    content: html`<div class="subtotal">
      <span>Subtotal</span>${renderTotals(totals, locale)}
    </div>`,
  };
}

function joinBlocks(blocks: Block[]): Block {
  return {
    heightMm: sumBy(blocks, 'heightMm'),
    content: html`${blocks.map(block => block.content)}`,
  };
}

/** Returns a block for each item. The heading stays with the first, and the subtotal with the last. */
export function createItemBlocks(
  section: ReportSection,
  firstItemNumber: number,
  context: ItemContext,
): Block[] {
  const { items, totals } = section;
  const title = truncatePath(section.title, MAX_PATH_LENGTH);
  const continuation = createHeading(title, 'Continued');
  return items.map((item, index) => ({
    ...joinBlocks([
      ...(index === 0
        ? [createHeading(title, formatCount(items.length, 'item'))]
        : []),
      createRow(item, firstItemNumber + index, context),
      ...(index === items.length - 1
        ? [createSubtotal(totals, context.locale)]
        : []),
    ]),
    continuation: index === 0 ? undefined : continuation,
  }));
}
