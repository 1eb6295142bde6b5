import type { PrintDocument } from '@data/documents/PrintDocument';

/** Returns each page's text, still escaped, with a space in place of the tags. */
export function getPageTexts({ pages }: PrintDocument) {
  return pages.map(page => page.source.replace(/(\s|<[^>]*>)+/g, ' ').trim());
}
