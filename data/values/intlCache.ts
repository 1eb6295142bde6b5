import memoize from 'lodash/memoize';

function getCacheKey(locale: string, options: object = {}): string {
  return locale + JSON.stringify(options);
}

// Creating an Intl formatter costs far more than using one, so each is cached.

export const getNumberFormat = memoize(
  (locale: string, options?: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, options),
  getCacheKey,
);

export const getDateFormat = memoize(
  (locale: string, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, options),
  getCacheKey,
);
