import type { Detail, Thing } from '@data/records/thing';
import { formatDate } from '@data/values/calendarDate';
import { formatTotals, formatValue } from '@data/values/formatMoney';
import { getNumberFormat } from '@data/values/intlCache';
import { sumValues } from '@data/values/money';

/** Lists the figures and dates that a Thing has, formatted for its detail view. */
export function listFacts(
  thing: Thing,
  today: string,
  locale: string,
): Detail[] {
  const { value, currency, quantity, purchaseDate, warrantyEndDate } = thing;
  const facts: Detail[] = [];
  if (quantity > 1) {
    const formatted = getNumberFormat(locale).format(quantity);
    facts.push({ label: 'Quantity', value: formatted });
  }
  if (value !== null) {
    facts.push({
      label: quantity > 1 ? 'Value each' : 'Value',
      value: formatValue({ amount: value, currency }, locale),
    });
  }
  if (value !== null && quantity > 1) {
    const total = formatTotals(sumValues([thing]), locale);
    facts.push({ label: 'Total value', value: total });
  }
  if (purchaseDate !== null) {
    facts.push({ label: 'Purchased', value: formatDate(purchaseDate, locale) });
  }
  if (warrantyEndDate !== null) {
    facts.push({
      label: warrantyEndDate < today ? 'Warranty ended' : 'Warranty ends',
      value: formatDate(warrantyEndDate, locale),
    });
  }
  return facts;
}
