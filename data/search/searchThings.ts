import Fuse from 'fuse.js';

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

const indexByList = new WeakMap<readonly Searchable[], Fuse<string>>();

function createIndex(things: readonly Searchable[]): Fuse<string> {
  const texts = things.map(thing => thing.searchText);
  // Results are not ranked, so every record gets the same field norm. Computing
  // the norms would read every character of every Thing.
  const records = texts.map((text, index) => ({ v: text, i: index, n: 1 }));
  return new Fuse(
    texts,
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
  return index.search(pattern).map(result => things[result.refIndex] as Item);
}
