import { getDecimalCount } from './currencies';

/** Amounts are decimal strings; arithmetic uses integer minor units. */
export interface Money {
  amount: string;
  currency: string;
}

interface Valued {
  /** The value of one unit. */
  value: string | null;
  currency: string;
  quantity: number;
}

const MAX_INTEGER_DIGITS = 12;

/** Returns the message for an amount that cannot be stored, or null. */
export function findAmountProblem(
  amount: string,
  currency: string,
): string | null {
  const match = /^(-?)(\d+)(?:\.(\d+))?$/.exec(amount);
  if (!match) {
    return 'Enter an amount, such as 40';
  }
  const [, sign, integer = '', fraction = ''] = match;
  const decimalCount = getDecimalCount(currency);
  if (sign) {
    return 'Must be 0 or more';
  }
  if (integer.length > MAX_INTEGER_DIGITS) {
    return 'This amount is too large';
  }
  if (fraction.length > decimalCount) {
    return decimalCount === 0
      ? `${currency} has no decimals`
      : `${currency} has at most ${decimalCount} decimals`;
  }
  return null;
}

function toMinorUnits(amount: string, currency: string): bigint {
  const [integer, fraction = ''] = amount.split('.');
  return BigInt(integer + fraction.padEnd(getDecimalCount(currency), '0'));
}

function fromMinorUnits(minorUnits: bigint, currency: string): string {
  const decimalCount = getDecimalCount(currency);
  const digits = minorUnits.toString().padStart(decimalCount + 1, '0');
  return decimalCount === 0
    ? digits
    : `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** Gives a valid amount exactly the currency's number of decimals. */
export function normalizeAmount(amount: string, currency: string): string {
  return fromMinorUnits(toMinorUnits(amount, currency), currency);
}

/** Sums value × quantity per currency, ordered by currency code. */
export function sumValues(things: Iterable<Valued>): Money[] {
  const totals = new Map<string, bigint>();
  for (const { value, currency, quantity } of things) {
    if (value !== null) {
      const total = toMinorUnits(value, currency) * BigInt(quantity);
      totals.set(currency, (totals.get(currency) ?? 0n) + total);
    }
  }
  return [...totals]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([currency, total]) => ({
      amount: fromMinorUnits(total, currency),
      currency,
    }));
}
