import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';

import type { MapOptions } from './renderMapSvg';
import { renderMapSvg } from './renderMapSvg';

/** Renders the map once `options.width` has been measured. */
export function useMapSvg(options: MapOptions): UseQueryResult<string> {
  const { lat, lng, accuracyM, colorScheme, width, height } = options;
  return useQuery({
    queryKey: ['map', lat, lng, accuracyM, colorScheme, width, height],
    queryFn: () => renderMapSvg(options),
    enabled: width > 0,
    networkMode: 'always',
    staleTime: 'static',
  });
}
