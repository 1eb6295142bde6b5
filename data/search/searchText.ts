import type { ThingFields } from '@data/records/thing';

import { normalizeText } from './normalizeText';

/** Cannot be typed, so a query never matches across two fields. */
const FIELD_SEPARATOR = '\u001f';

interface SearchableField {
  label: string;
  text: string;
}

export function getSearchableFields(thing: ThingFields): SearchableField[] {
  const fields = [
    { label: 'Name', text: thing.name },
    { label: 'Description', text: thing.description },
    { label: 'Notes', text: thing.notes },
    { label: 'Serial', text: thing.serial },
    { label: 'Place', text: thing.placeName },
    ...thing.details.map(({ label, value }) => ({ label, text: value })),
  ];
  return fields.filter((field): field is SearchableField => !!field.text);
}

function buildSearchText(thing: ThingFields): string {
  return normalizeText(
    getSearchableFields(thing)
      .map(field => field.text)
      .join(FIELD_SEPARATOR),
  );
}

const searchTextByThing = new WeakMap<ThingFields, string>();

/** Cached, because a write needs it for both the row and the summary. */
export function getSearchText(thing: ThingFields): string {
  const text = searchTextByThing.get(thing) ?? buildSearchText(thing);
  searchTextByThing.set(thing, text);
  return text;
}
