import { UserError } from '@data/errors';
import { LIMITS } from '@data/records/limits';
import type { DecimalSeparator } from '@data/values/amountInput';
import { findAmountProblem, normalizeAmount } from '@data/values/money';

import { type CellContext, isBlank } from './CellContext';
import { quoteCell } from './cellText';
import {
  chooseCurrency,
  findCurrencies,
  parseNumber,
  splitAmount,
} from './parseAmount';
import { type DateOrder, parseDate, parseEpochDate } from './parseDate';

const DATE_EXAMPLES: Record<DateOrder, string> = {
  dayFirst: '31/03/2024',
  monthFirst: '03/31/2024',
  yearFirst: '24-03-31',
};

export function readQuantity(text: string, context: CellContext): void {
  const { row, column, format } = context;
  const decimal = isBlank(text, context)
    ? '1'
    : parseNumber(text, column.format as DecimalSeparator);
  const quantity = Number(decimal);
  if (
    Number.isInteger(quantity) &&
    quantity >= 1 &&
    quantity <= LIMITS.quantity
  ) {
    row.fields.quantity = quantity;
  } else if (decimal === null || !format.hasLooserLimits) {
    throw new UserError(
      `${quoteCell(text)} isn’t a whole number from 1 to ${LIMITS.quantity.toLocaleString('en')}.`,
    );
  } else if (row.kind !== 'location') {
    row.details.push({ label: 'Quantity', value: decimal });
    context.addNotice(
      `${quoteCell(text)} is kept as a detail, and the quantity is 1.`,
    );
  }
}

function getRowCurrency({
  row,
  currencyText,
  defaultCurrency,
}: CellContext): string {
  const fallback = row.stored?.currency ?? defaultCurrency;
  return chooseCurrency(findCurrencies(currencyText), fallback);
}

export function readCurrency(text: string, context: CellContext): void {
  if (
    text !== '' &&
    !findCurrencies(text) &&
    text !== context.row.stored?.currency
  ) {
    throw new UserError(
      `${quoteCell(text)} isn’t a currency code, such as EUR.`,
    );
  }
}

export function readValue(text: string, context: CellContext): void {
  const { row, column, format, currencyText } = context;
  const rowCurrency = getRowCurrency(context);
  if (isBlank(text, context)) {
    row.fields.value = null;
    row.fields.currency = rowCurrency;
    return;
  }
  const { numberText, currencies } = splitAmount(text);
  const currency = chooseCurrency(currencies, rowCurrency);
  const amount = parseNumber(numberText, column.format as DecimalSeparator);
  if (amount === null) {
    throw new UserError(
      `${quoteCell(text)} isn’t an amount like 84${column.format}50.`,
    );
  }
  const problem =
    currencyText && currency !== rowCurrency
      ? `The row’s currency is ${rowCurrency}`
      : findAmountProblem(amount, currency);
  if (problem) {
    throw new UserError(`${quoteCell(text)} can’t be used. ${problem}.`);
  }
  row.fields.currency = currency;
  if (format.name === 'Homebox' && amount === '0') {
    row.fields.value = null;
    return;
  }
  // A stored "140" is the same amount as "140.00".
  const storedValue =
    row.stored?.currency === currency ? row.stored.value : null;
  const isUnchanged =
    storedValue !== null && parseNumber(storedValue, '.') === amount;
  row.fields.value = isUnchanged
    ? storedValue
    : normalizeAmount(amount, currency);
}

export function readDate(text: string, context: CellContext): void {
  const { row, column, format } = context;
  const field = column.field as 'purchaseDate' | 'warrantyEndDate';
  if (
    isBlank(text, context) ||
    (format.name === 'Homebox' && text.startsWith('0001-01-01'))
  ) {
    row.fields[field] = null;
    return;
  }
  const date =
    (format.name === 'Inventory' && parseEpochDate(text)) ||
    parseDate(text, column.format as DateOrder);
  if (!date) {
    const example = DATE_EXAMPLES[column.format as DateOrder];
    throw new UserError(
      `${quoteCell(text)} isn’t a date like 2024-03-31 or ${example}.`,
    );
  }
  row.fields[field] = date;
}
