import { formatDate } from '@data/values/calendarDate';
import { formatMoney } from '@data/values/formatMoney';
import { getNumberFormat } from '@data/values/intlCache';
import type { Money } from '@data/values/money';

import { html } from '../html';
import type { Block } from '../paginateBlocks';
import { estimateTextHeightMm, truncatePath } from '../textLayout';
import {
  AMOUNT_LINE_HEIGHT_MM,
  MAX_PATH_LENGTH,
  renderTotals,
} from './createItemBlocks';
import { EVIDENCE_KINDS, listItemsWithout } from './missingEvidence';
import type { Report, ReportSection } from './readReport';

export interface CoverOptions {
  /** The policyholder's name, or empty. */
  ownerName: string;
  /** A policy or claim number, or empty. */
  reference: string;
  today: string;
  locale: string;
}

const CONTENT_WIDTH_MM = 178;
const FACT_WIDTH_MM = 55;
const SPACE_NAME_WIDTH_MM = 85;

const SUMMARY_HEADING: Block = {
  heightMm: 22,
  content: html`<div class="heading"><h2>Summary by space</h2></div>
    <div class="row summary columns">
      <span>Space</span><span class="number">Items</span
      ><span class="number">Value</span><span class="number">Page</span>
    </div>`,
};

function createMasthead(scopeTitle: string): Block {
  const title = truncatePath(scopeTitle, MAX_PATH_LENGTH);
  return {
    heightMm: estimateTextHeightMm(title, 15, CONTENT_WIDTH_MM) + 56,
    content: html`<header class="masthead">
      <p class="eyebrow">Inventory of personal property</p>
      <h1>Insurance report</h1>
      <p class="scope">${title}</p>
    </header>`,
  };
}

function createFacts({
  ownerName,
  reference,
  today,
  locale,
}: CoverOptions): Block {
  const facts = [
    { label: 'Policyholder', text: ownerName },
    { label: 'Policy or claim number', text: reference },
    {
      label: 'Prepared on',
      text: formatDate(today, locale, {
        year: 'numeric',
        month: 'long',
        day: 'numeric',
      }),
    },
  ].filter(({ text }) => text !== '');
  return {
    heightMm:
      Math.max(
        ...facts.map(({ text }) =>
          estimateTextHeightMm(text, 11, FACT_WIDTH_MM),
        ),
      ) + 12,
    content: html`<dl class="facts">
      ${facts.map(
        ({ label, text }) =>
          html`<div>
            <dt class="caption">${label}</dt>
            <dd>${text}</dd>
          </div>`,
      )}
    </dl>`,
  };
}

function createTotal(total: Money, locale: string): Block {
  return {
    heightMm: 18,
    content: html`<div class="total">
      <span>Total value in ${total.currency}</span
      ><strong>${formatMoney(total, locale)}</strong>
    </div>`,
  };
}

function createStatistics(report: Report, locale: string): Block {
  const itemCount = report.items.length;
  const statistics = [
    { label: 'Items', count: itemCount },
    ...EVIDENCE_KINDS.map(kind => ({
      label: `With a ${kind}`,
      count: itemCount - listItemsWithout(report, kind).length,
    })),
  ];
  return {
    heightMm: 18,
    content: html`<dl class="statistics">
      ${statistics.map(
        ({ label, count }) =>
          html`<div>
            <dt class="caption">${label}</dt>
            <dd>${getNumberFormat(locale).format(count)}</dd>
          </div>`,
      )}
    </dl>`,
  };
}

function createSummaryRow(
  section: ReportSection,
  pageNumber: number,
  locale: string,
): Block {
  const title = truncatePath(section.title, MAX_PATH_LENGTH);
  return {
    heightMm:
      Math.max(
        estimateTextHeightMm(title, 10, SPACE_NAME_WIDTH_MM),
        section.totals.length * AMOUNT_LINE_HEIGHT_MM,
      ) + 4.3,
    continuation: SUMMARY_HEADING,
    content: html`<div class="row summary">
      <span>${title}</span>
      <span class="number">${section.items.length}</span>
      ${renderTotals(section.totals, locale)}
      <span class="number">${pageNumber}</span>
    </div>`,
  };
}

/** `pageNumbers` holds the page on which each section starts. It does not affect the heights. */
export function createCoverBlocks(
  report: Report,
  pageNumbers: number[],
  options: CoverOptions,
): Block[] {
  const { locale } = options;
  return [
    createMasthead(report.scopeTitle),
    createFacts(options),
    ...report.totals.map(total => createTotal(total, locale)),
    createStatistics(report, locale),
    SUMMARY_HEADING,
    ...report.sections.map((section, index) =>
      createSummaryRow(section, pageNumbers[index] ?? 0, locale),
    ),
  ];
}
