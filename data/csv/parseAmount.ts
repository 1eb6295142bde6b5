import { type DecimalSeparator, parseDecimal } from '@data/values/amountInput';
import { CURRENCIES } from '@data/values/currencies';

/** The currencies that each symbol can mean, the most common first. */
const CURRENCIES_BY_SYMBOL = new Map<string, string[]>([
  ...CURRENCIES.map(({ code }): [string, string[]] => [code, [code]]),
  [
    '$',
    [
      'USD',
      'CAD',
      'AUD',
      'NZD',
      'MXN',
      'SGD',
      'HKD',
      'TWD',
      'ARS',
      'CLP',
      'COP',
    ],
  ],
  ['US$', ['USD']],
  ['C$', ['CAD']],
  ['CA$', ['CAD']],
  ['A$', ['AUD']],
  ['AU$', ['AUD']],
  ['NZ$', ['NZD']],
  ['HK$', ['HKD']],
  ['NT$', ['TWD']],
  ['R$', ['BRL']],
  ['€', ['EUR']],
  ['£', ['GBP']],
  ['¥', ['JPY', 'CNY']],
  ['₹', ['INR']],
  ['₩', ['KRW']],
  ['₽', ['RUB']],
  ['₺', ['TRY']],
  ['₪', ['ILS']],
  ['ZŁ', ['PLN']],
  ['KČ', ['CZK']],
  ['KR', ['SEK', 'NOK', 'DKK', 'ISK']],
]);

/** Text before the number, the number, and text after it. */
const AMOUNT_PARTS = /^([^\d.,-]*)([\d.,' ’-]*[\d-](?:e[+-]?\d+)?)(.*)$/is;
const EXPONENT_NOTATION = /^\d+(?:[.,]\d+)?e[+-]?\d\d?$/i;

/** Returns a decimal string without trailing zeros, or null. */
export function parseNumber(
  text: string,
  separator: DecimalSeparator,
): string | null {
  if (/^[1-9]\d*$/.test(text)) {
    return text;
  }
  const decimal = EXPONENT_NOTATION.test(text)
    ? parseDecimal(String(Number(text.replace(',', '.'))), '.')
    : parseDecimal(text, separator);
  return decimal?.includes('.') ? decimal.replace(/\.?0*$/, '') : decimal;
}

/** Returns the currencies that a code or symbol can mean, or undefined. */
export function findCurrencies(symbol: string): string[] | undefined {
  return CURRENCIES_BY_SYMBOL.get(symbol.toUpperCase().replace(/\.$/, ''));
}

/** Prefers `defaultCurrency` when the symbol can mean it. */
export function chooseCurrency(
  candidates: string[] | undefined,
  defaultCurrency: string,
): string {
  return candidates?.includes(defaultCurrency)
    ? defaultCurrency
    : (candidates?.[0] ?? defaultCurrency);
}

interface AmountParts {
  numberText: string;
  /** Undefined when the cell names no currency. */
  currencies: string[] | undefined;
}

/** Splits "$1,084.50" or "12,50 EUR". Text that is no currency stays in `numberText`. */
export function splitAmount(text: string): AmountParts {
  if (/^[\d.,]+$/.test(text)) {
    return { numberText: text, currencies: undefined };
  }
  const [, prefix = '', numberText = '', suffix = ''] =
    AMOUNT_PARTS.exec(text.normalize('NFKC')) ?? [];
  const symbol = (prefix + suffix).trim();
  const currencies = symbol === '' ? undefined : findCurrencies(symbol);
  return { numberText: currencies ? numberText.trim() : text, currencies };
}
