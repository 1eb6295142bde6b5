import { useMemo } from 'react';
import { useLocation, useNavigate } from 'react-router';

import {
  formatListParams,
  type ListParams,
  parseListParams,
} from '../listParams';

export function useListParams(): [
  ListParams,
  (changes: Partial<ListParams>) => void,
] {
  const { pathname, search } = useLocation();
  const navigate = useNavigate();
  const params = useMemo(() => parseListParams(search), [search]);

  function updateParams(changes: Partial<ListParams>): void {
    // Typing replaces the history entry, so that Back does not undo it letter by letter.
    void navigate(
      { pathname, search: formatListParams({ ...params, ...changes }) },
      { replace: 'q' in changes },
    );
  }
  return [params, updateParams];
}
