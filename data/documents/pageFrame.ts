import { COLORS } from '@data/design/tokens';

import { type Html, html } from './html';
import type { Block } from './paginateBlocks';
import { MM_PER_POINT, type PaperName, PAPERS } from './paper';

const MARGIN_MM = 15;
const FOOTER_HEIGHT_MM = 8;

const { accent, separator, textSecondary } = COLORS.light;

/** The margins, footer and table styles of the report and the contents sheet. */
export const PAGE_FRAME_CSS = `
  .page { padding: ${MARGIN_MM}mm; font-variant-numeric: tabular-nums; }
  footer {
    position: absolute; right: ${MARGIN_MM}mm; bottom: 9mm; left: ${MARGIN_MM}mm;
    display: flex; gap: 8mm; color: ${textSecondary}; font-size: 7.5pt; white-space: nowrap;
  }
  footer span:first-child { flex: 1; overflow: hidden; text-overflow: ellipsis; }
  .eyebrow { color: ${accent}; font-size: 8pt; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
  .row { display: grid; column-gap: 3mm; border-bottom: 0.5pt solid ${separator}; }
  .row.columns {
    height: 7mm; padding: 0; align-items: center; border-bottom: 0.75pt solid ${accent};
    color: ${textSecondary}; font-size: 7.5pt; font-weight: 700;
  }
  .caption { color: ${textSecondary}; font-size: 8pt; }
  .number { text-align: right; }`;

/** Returns the height that a page has for its blocks. */
export function getPageCapacityMm(paper: PaperName): number {
  return (
    PAPERS[paper].heightPt * MM_PER_POINT - 2 * MARGIN_MM - FOOTER_HEIGHT_MM
  );
}

export function renderFramedPages(
  pages: Block[][],
  footerText: string,
): Html[] {
  return pages.map(
    (blocks, index) =>
      html`${blocks.map(block => block.content)}
        <footer>
          <span>${footerText}</span>
          <span>Page ${index + 1} of ${pages.length}</span>
        </footer>`,
  );
}
