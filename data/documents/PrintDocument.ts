import { COLORS } from '@data/design/tokens';

import { Html, html } from './html';
import { type PaperName, PAPERS } from './paper';

/**
 * A document that is already divided into pages, because iOS ignores `@page`
 * margins and cannot number pages. The pages have no `style` attributes, which
 * the web app's Content-Security-Policy forbids.
 */
export interface PrintDocument {
  /** Also the PDF's file name, without its extension. */
  title: string;
  paper: PaperName;
  css: string;
  pages: Html[];
}

const PIXELS_PER_POINT = 96 / 72;

/** Keeps a rounding error from spilling a page onto a blank one. */
const PAGE_HEIGHT_TOLERANCE_PT = 4;

/** Returns the rules that a shadow root cannot hold. */
export function renderRootCss(paper: PaperName): string {
  const { widthPt, heightPt } = PAPERS[paper];
  return `
    @page { size: ${widthPt}pt ${heightPt}pt; margin: 0; }
    body { margin: 0; }`;
}

/**
 * WebKit lays a printed page out at 1.25 pixels a point, then shrinks wider
 * content to fit. So a page exactly as wide as its paper prints at true size.
 */
export function renderPageCss({ paper, css }: PrintDocument): string {
  const { widthPt, heightPt } = PAPERS[paper];
  return `
    * { box-sizing: border-box; margin: 0; padding: 0; }
    .page {
      position: relative;
      width: ${widthPt}pt;
      height: ${heightPt - PAGE_HEIGHT_TOLERANCE_PT}pt;
      background: ${COLORS.light.surface};
      color: ${COLORS.light.text};
      font: 9pt/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
      overflow-wrap: anywhere;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    .page + .page { page-break-before: always; }
    svg, img { display: block; }
    ${css}`;
}

export function renderPages({ pages }: PrintDocument): Html {
  return html`${pages.map(page => html`<section class="page">${page}</section>`)}`;
}

/** Returns a self-contained file that runs no script and loads nothing. */
export function renderHtml(document: PrintDocument): string {
  const styleSheet = new Html(
    `<style>${renderRootCss(document.paper)}${renderPageCss(document)}</style>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${document.title}</title>
        ${styleSheet}
      </head>
      <body>
        ${renderPages(document)}
      </body>
    </html>`.source;
}

/** Returns the first page alone, scaled to `width` pixels. */
export function createPreview(
  document: PrintDocument,
  width: number,
): PrintDocument {
  const scale = width / (PAPERS[document.paper].widthPt * PIXELS_PER_POINT);
  return {
    ...document,
    pages: document.pages.slice(0, 1),
    css: `${document.css}
      html { overflow: hidden; }
      .page { position: absolute; transform: scale(${scale}); transform-origin: 0 0; }`,
  };
}
