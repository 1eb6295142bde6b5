import { useCallback } from 'react';
import { type To, useLocation } from 'react-router';

/** Returns the address that opens a Thing beside the current list, or closes it for null. */
export function useThingPath(): (thingId: string | null) => To {
  const { pathname, search } = useLocation();
  const isMaintenance = pathname.startsWith('/maintenance');
  return useCallback(
    thingId => {
      if (isMaintenance) {
        return thingId ? `/maintenance/${thingId}` : '/maintenance';
      }
      return { pathname: thingId ? `/thing/${thingId}` : '/', search };
    },
    [isMaintenance, search],
  );
}
