/**
 * Text that a spreadsheet would run as a formula, or would damage by reading it as
 * a number (007, or a long serial). Leading apostrophes match too, so that the
 * escaping is reversible.
 */
const UNSAFE_TEXT = /^'*(?:[=+\-@\t\r]|(?:0\d+|\d{12,}|\d+[eE]\d+)$)/;

export function escapeCell(text: string): string {
  return UNSAFE_TEXT.test(text) ? `'${text}` : text;
}

export function unescapeCell(text: string): string {
  return text[0] === "'" && UNSAFE_TEXT.test(text) ? text.slice(1) : text;
}

/** Unifies line endings, no-break spaces and the encoding of accents. */
export function normalizeCsvText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC');
}

/** Whether `cell` is what an export of `storedText` reads back as. */
export function isSameText(storedText: string, cell: string): boolean {
  return storedText === cell || normalizeCsvText(storedText) === cell;
}

/** Control characters other than tab and line feed, and the replacement character. */
// eslint-disable-next-line no-control-regex -- finding them is the purpose
const INVALID_CHARACTER = /[\0-\x08\x0b-\x1f\x7f-\x9f\ufffd]/;

export function hasInvalidCharacter(text: string): boolean {
  return INVALID_CHARACTER.test(text);
}

export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength
    ? `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

/** Quotes a cell for a message. */
export function quoteCell(text: string): string {
  return `“${truncateText(text.slice(0, 100), 40)}”`;
}
