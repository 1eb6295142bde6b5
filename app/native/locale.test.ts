import { getCurrencies } from 'react-native-localize';

import { getRegionalSettings } from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-GB' }],
  getCurrencies: jest.fn(() => ['CHF', 'GBP']),
}));

test("uses the device's first locale and currency", () => {
  expect(getRegionalSettings()).toEqual({
    locale: 'de-CH',
    regionCurrency: 'CHF',
  });
});

test('uses USD for a region without a currency', () => {
  jest.mocked(getCurrencies).mockReturnValueOnce([]);

  expect(getRegionalSettings().regionCurrency).toBe('USD');
});
