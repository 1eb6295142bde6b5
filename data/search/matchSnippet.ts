import type { ThingFields } from '@data/records/thing';
import { findLowerBound } from '@data/values/findLowerBound';

import { normalizeText } from './normalizeText';
import { getSearchableFields } from './searchText';

/** The matching text of a field, as the user wrote it, with its context. */
export interface MatchSnippet {
  label: string;
  before: string;
  match: string;
  after: string;
}

const LEADING_LENGTH = 16;
const TRAILING_LENGTH = 80;

/** Returns null when the name matches, since the row already shows the name. */
export function findMatchSnippet(
  thing: ThingFields,
  query: string,
): MatchSnippet | null {
  const pattern = normalizeText(query);
  const containsQuery = (text: string): boolean =>
    normalizeText(text).includes(pattern);
  const field = getSearchableFields(thing).find(({ text }) =>
    containsQuery(text),
  );
  if (!field || containsQuery(thing.name)) {
    return null;
  }

  // Normalizing changes lengths, so offsets are searched in the original text.
  const characters = [...field.text.replace(/\s+/g, ' ')];
  const sliceText = (from: number, to: number): string =>
    characters.slice(Math.max(from, 0), to).join('');
  const end = findLowerBound(characters.length, to =>
    containsQuery(sliceText(0, to)),
  );
  const start =
    findLowerBound(end, from => !containsQuery(sliceText(from, end))) - 1;

  const leadingText = sliceText(start - LEADING_LENGTH, start);
  return {
    label: field.label,
    before:
      start > LEADING_LENGTH
        ? `…${leadingText.replace(/^\S* /, '')}`
        : leadingText,
    match: sliceText(start, end),
    after: sliceText(end, end + TRAILING_LENGTH),
  };
}
