import { getDecimalCount } from './currencies';
import { getNumberFormat } from './intlCache';
import type { Money } from './money';

function formatWithDecimals(
  { amount, currency }: Money,
  decimalCount: number,
  locale: string,
): string {
  // A stored amount has at most 15 significant digits, which a double holds.
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  }).format(Number(amount));
}

/** Formats with the currency's own number of decimals: "$18.00". */
export function formatMoney(money: Money, locale: string): string {
  return formatWithDecimals(money, getDecimalCount(money.currency), locale);
}

/** Like formatMoney, but omits the decimals of a whole amount: "$320". */
export function formatValue(money: Money, locale: string): string {
  return Number.isInteger(Number(money.amount))
    ? formatWithDecimals(money, 0, locale)
    : formatMoney(money, locale);
}

/** Formats totals in several currencies: "$221 + €40". */
export function formatTotals(totals: Money[], locale: string): string {
  return totals.map(total => formatValue(total, locale)).join(' + ');
}
