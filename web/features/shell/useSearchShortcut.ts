import { flushSync } from 'react-dom';
import { useNavigate } from 'react-router';

import { SEARCH_FIELD_ID } from '@web/features/things/searchFieldId';
import { useWindowEvent } from '@web/hooks/useWindowEvent';

const KEY_CONSUMERS =
  'input:not([type=checkbox]), textarea, select, [role=dialog], [role=menu]';

/** Focuses the Things search on `/`, from any page. */
export function useSearchShortcut(): void {
  const navigate = useNavigate();
  useWindowEvent('keydown', event => {
    const isShortcut = event.key === '/' && !event.ctrlKey && !event.metaKey;
    if (!isShortcut || (event.target as Element).closest(KEY_CONSUMERS)) {
      return;
    }
    event.preventDefault();
    if (!document.getElementById(SEARCH_FIELD_ID)) {
      flushSync(() => navigate('/'));
    }
    document.getElementById(SEARCH_FIELD_ID)?.focus();
  });
}
