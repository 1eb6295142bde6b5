/** Letters and punctuation that Unicode does not decompose into a base form. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  // Phone keyboards type curly quotes.
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};

/**
 * Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other
 * combining marks, such as Japanese voicing marks, distinguish letters and stay.
 */
const ACCENT_RANGES = '\u0300-\u036f\u05b0-\u05bd\u064b-\u0652';

const FOLDED_CHARACTER = new RegExp(
  `[${ACCENT_RANGES}${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/**
 * Folds case, accents, width and white space. Stored in `things.searchText` and
 * `entries.titleKey`: a change needs a migration that recomputes them.
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTER, character => REPLACEMENTS[character] ?? '')
    .replace(/\s\s+|[^\S ]/g, ' ')
    .normalize('NFC')
    .trim();
}

/** For short lists, such as pickers. An empty query matches everything. */
export function includesText(text: string, query: string): boolean {
  return normalizeText(text).includes(normalizeText(query));
}
