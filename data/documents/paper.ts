/** Sizes are in whole points, which is all that Android's print attributes take. */
export const PAPERS = {
  a4: { label: 'A4', widthPt: 595, heightPt: 842 },
  letter: { label: 'Letter', widthPt: 612, heightPt: 792 },
};

export type PaperName = keyof typeof PAPERS;

export const PAPER_OPTIONS = (['a4', 'letter'] as const).map(value => ({
  value,
  label: PAPERS[value].label,
}));

export const MM_PER_POINT = 25.4 / 72;

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPaper(locale: string): PaperName {
  return locale.split('-').some(subtag => LETTER_REGIONS.includes(subtag))
    ? 'letter'
    : 'a4';
}
