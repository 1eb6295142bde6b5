import Fuse from 'fuse.js';
import chunk from 'lodash/chunk';

import { normalizeText } from './normalizeText';

interface Searchable {
  searchText: string;
}

const MATCH = { isMatch: true, score: 0 };
const NO_MATCH = { isMatch: false, score: 1 };

/** Replaces Fuse's fuzzy matcher, which is slow and inexact for long queries. */
class SubstringSearcher {
  static condition(): boolean {
    return true;
  }

  constructor(private readonly pattern: string) {}

  searchIn(text: string): typeof MATCH {
    return text.includes(this.pattern) ? MATCH : NO_MATCH;
  }
}

// eslint-disable-next-line react-hooks/rules-of-hooks -- Fuse.use is not a React hook.
Fuse.use(SubstringSearcher);

/**
 * Fuse allocates several objects for each hit, and a first letter hits nearly every
 * Thing. So one Fuse document is the text of this many consecutive Things.
 */
const THINGS_PER_DOCUMENT = 100;

const indexByList = new WeakMap<readonly Searchable[], Fuse<string>>();

function createIndex(things: readonly Searchable[]): Fuse<string> {
  const documents = chunk(things, THINGS_PER_DOCUMENT).map(group =>
    group.map(thing => thing.searchText).join('\n'),
  );
  // Results are not ranked, so every record gets the same field norm. Computing
  // the norms would read every character of every Thing.
  const records = documents.map((text, index) => ({ v: text, i: index, n: 1 }));
  return new Fuse(
    documents,
    { shouldSort: false, ignoreFieldNorm: true },
    Fuse.parseIndex({ keys: [], records }),
  );
}

/** Returns the Things that contain `query`, in their given order. */
export function searchThings<Item extends Searchable>(
  things: readonly Item[],
  query: string,
): readonly Item[] {
  const pattern = normalizeText(query);
  if (pattern === '') {
    return things;
  }
  const index = indexByList.get(things) ?? createIndex(things);
  indexByList.set(things, index);
  return index.search(pattern).flatMap(({ refIndex }) => {
    const start = refIndex * THINGS_PER_DOCUMENT;
    return things
      .slice(start, start + THINGS_PER_DOCUMENT)
      .filter(thing => thing.searchText.includes(pattern));
  });
}
