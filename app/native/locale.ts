import { getCurrencies, getLocales } from 'react-native-localize';

import type { Services } from '@app/services/Services';

export function getRegionalSettings(): Pick<
  Services,
  'locale' | 'regionCurrency'
> {
  return {
    locale: getLocales()[0]?.languageTag ?? 'en-US',
    regionCurrency: getCurrencies()[0] ?? 'USD',
  };
}
