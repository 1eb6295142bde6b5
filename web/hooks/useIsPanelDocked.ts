import { useMediaQuery } from './useMediaQuery';

/** Whether a Thing's details fit beside the list. Otherwise they cover it. */
export function useIsPanelDocked(): boolean {
  return useMediaQuery('(width >= 1200px)');
}
