import { useCatalog } from '@data/hooks/useInventory';

const FALLBACK_CURRENCY = 'USD';

/** Returns the currency of the most recently updated Thing: the browser stores no preference. */
export function useDefaultCurrency(): string {
  return useCatalog().getAllThings('updated')[0]?.currency ?? FALLBACK_CURRENCY;
}
