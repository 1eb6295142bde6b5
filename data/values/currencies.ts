import { data as isoCurrencies } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
}

const DEFAULT_DECIMAL_COUNT = 2;

/** ISO 4217 codes that are not money: metals, accounting units and test codes. */
const NON_CURRENCY_CODE = /^X(A[GU]|B[A-D]|DR|P[DT]|SU|TS|UA|XX)$/;

const currencies = isoCurrencies.filter(
  currency => !NON_CURRENCY_CODE.test(currency.code),
);

const decimalCountByCode = new Map(
  currencies.map(currency => [currency.code, currency.digits]),
);

export const CURRENCIES: Currency[] = currencies.map(currency => ({
  code: currency.code,
  name: currency.currency,
}));

/** An unknown code is valid, so records outlive changes to the ISO list. */
export function getDecimalCount(currency: string): number {
  return decimalCountByCode.get(currency) ?? DEFAULT_DECIMAL_COUNT;
}
