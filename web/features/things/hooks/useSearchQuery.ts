import { useEffect, useEffectEvent, useState } from 'react';
import { useLocation } from 'react-router';

import { useListParams } from './useListParams';

/** A navigation renders every link again, and Safari refuses more than 100 in 10 s. */
const URL_UPDATE_DELAY_MS = 300;

interface SearchQuery {
  query: string;
  setQuery(query: string): void;
  /** Writes the query to the URL without waiting for a pause in typing. */
  flushQuery(): void;
}

/** Returns the search field's text, which the URL follows. A navigation replaces it. */
export function useSearchQuery(): SearchQuery {
  const [params, updateParams] = useListParams();
  const { key: locationKey } = useLocation();
  const [input, setInput] = useState({ locationKey, query: params.q });
  const query = input.locationKey === locationKey ? input.query : params.q;

  function flushQuery(): void {
    if (query !== params.q) {
      updateParams({ q: query });
    }
  }

  const onTypingPause = useEffectEvent(flushQuery);
  useEffect(() => {
    const timer = setTimeout(() => onTypingPause(), URL_UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return {
    query,
    setQuery: text => setInput({ locationKey, query: text }),
    flushQuery,
  };
}
