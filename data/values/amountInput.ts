import { getNumberFormat } from './intlCache';
import { normalizeAmount } from './money';
import { toAsciiDigits } from './toAsciiDigits';

export type DecimalSeparator = '.' | ',';

const AMOUNT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  // The integer part is plain or in groups; a group of two is Indian style.
  '.': /^(-?)(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*))?$/,
  ',': /^(-?)(\d*|[1-9]\d{0,2}(?:[. ']\d{2,3})*[. ']\d{3})(?:,(\d*))?$/,
};

/** Converts the digits and separators of other scripts to ASCII. */
function toAsciiNumber(text: string): string {
  return toAsciiDigits(text).replace(/٫/g, '.').replace(/[٬’]/g, "'").trim();
}

/** Returns the decimal string, or null when `text` is not a number in this format. */
export function parseDecimal(
  text: string,
  separator: DecimalSeparator,
): string | null {
  const [, sign = '', integer = '', fraction = ''] =
    AMOUNT_PATTERNS[separator].exec(toAsciiNumber(text)) ?? [];
  if (integer === '' && fraction === '') {
    return null;
  }
  const digits = integer.replace(/\D/g, '') || '0';
  return sign + (fraction ? `${digits}.${fraction}` : digits);
}

function getSeparators(locale: string): {
  decimal: DecimalSeparator;
  group: string | undefined;
} {
  // Hermes on iOS ignores `numberingSystem`, so the sample is converted too.
  const sample = getNumberFormat(locale, { numberingSystem: 'latn' }).format(
    1111111.1,
  );
  const separators = toAsciiNumber(sample).match(/\D/g) ?? [];
  return {
    decimal: separators.at(-1) === ',' ? ',' : '.',
    group: separators[0],
  };
}

/**
 * Parses a typed amount. Either separator marks decimals, except where the text
 * is valid digit grouping on this device: `1,850` is 1850 in en-US.
 */
export function parseAmountInput(text: string, locale: string): string | null {
  const { decimal, group } = getSeparators(locale);
  const other = decimal === '.' ? ',' : '.';
  const isOtherDecimal = other !== group && !text.includes(decimal);
  return isOtherDecimal
    ? parseDecimal(text, other)
    : (parseDecimal(text, decimal) ?? parseDecimal(text, other));
}

/** Returns the text that parseAmountInput reads back as the same amount. */
export function formatAmountInput(
  amount: string | null,
  locale: string,
): string {
  return amount?.replace('.', getSeparators(locale).decimal) ?? '';
}

/** Returns null for a blank field, and unparsable text as is, for validation to reject. */
export function readAmountField(text: string, locale: string): string | null {
  return text.trim() === '' ? null : (parseAmountInput(text, locale) ?? text);
}

/** Converts a field that passed validation to its stored form. */
export function toStoredAmount(
  text: string,
  currency: string,
  locale: string,
): string | null {
  const amount = readAmountField(text, locale);
  return amount === null ? null : normalizeAmount(amount, currency);
}
