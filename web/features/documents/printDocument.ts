import {
  type PrintDocument,
  renderPageCss,
  renderPages,
  renderRootCss,
} from '@data/documents/PrintDocument';

const HOST_ID = 'print-host';

/** Prints only the document. `!important` overrides the scroll lock of an open dialog. */
const HOST_CSS = `
  @media screen { #${HOST_ID} { display: none; } }
  @media print {
    body > :not(#${HOST_ID}) { display: none !important; }
    html, body {
      height: auto !important; padding: 0 !important; overflow: visible !important;
      scrollbar-gutter: auto !important; background: none !important; color-scheme: light !important;
    }
  }`;

/** The Content-Security-Policy allows a constructed style sheet, but no `<style>` element. */
function createStyleSheet(css: string): CSSStyleSheet {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  return styleSheet;
}

/** Draws the pages in the shadow root of `host`, out of reach of the app's styles. */
export function showPages(
  host: HTMLElement,
  source: PrintDocument,
): ShadowRoot {
  const root = host.shadowRoot ?? host.attachShadow({ mode: 'open' });
  root.adoptedStyleSheets = [createStyleSheet(renderPageCss(source))];
  root.innerHTML = renderPages(source).source;
  return root;
}

/** Opens the browser's print dialog, which also saves a PDF. */
export async function printDocument(source: PrintDocument): Promise<void> {
  const host = document.createElement('div');
  host.id = HOST_ID;
  const images = [...showPages(host, source).querySelectorAll('img')];
  await Promise.allSettled(images.map(image => image.decode()));

  const { title } = document;
  const styleSheets = [...document.adoptedStyleSheets];
  // The browser names the PDF after the title.
  document.title = source.title;
  document.adoptedStyleSheets = [
    ...styleSheets,
    createStyleSheet(renderRootCss(source.paper) + HOST_CSS),
  ];
  document.body.append(host);
  window.addEventListener(
    'afterprint',
    () => {
      host.remove();
      document.adoptedStyleSheets = styleSheets;
      document.title = title;
    },
    { once: true },
  );
  window.print();
}
