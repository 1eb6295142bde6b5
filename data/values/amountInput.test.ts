import { formatAmountInput, parseAmountInput } from './amountInput';

test.each([
  ['7.45', 'en-US', '7.45'],
  ['7,45', 'en-US', '7.45'],
  ['1,850', 'en-US', '1850'],
  ['1,850.50', 'en-US', '1850.50'],
  ['1.084,50', 'en-US', '1084.50'],
  ['0,850', 'en-US', '0.850'],
  ['.5', 'en-US', '0.5'],
  [' 40 ', 'en-US', '40'],
  ['1.850', 'de-DE', '1850'],
  ['84.50', 'de-DE', '84.50'],
  ['7,45', 'de-DE', '7.45'],
  ['1\u202f850,5', 'fr-FR', '1850.5'],
  ['1.850', 'fr-FR', '1.850'],
  ['1’850.50', 'de-CH', '1850.50'],
  ['1,00,000', 'en-IN', '100000'],
  ['١٢٫٥', 'ar-EG', '12.5'],
  ['১,৮৫০', 'bn-BD', '1850'],
  ['१२.५', 'ne-NP', '12.5'],
  ['１５００', 'ja-JP', '1500'],
])('reads %j in %s as %s', (text, locale, expected) => {
  expect(parseAmountInput(text, locale)).toBe(expected);
});

test.each(['abc', '', '.', '1e3', '12abc', '1,2,3', '1.2.3', '4 5'])(
  'does not read %j as an amount',
  text => {
    expect(parseAmountInput(text, 'en-US')).toBeNull();
  },
);

test.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG'])(
  'reads back a formatted amount with three decimals in %s',
  locale => {
    const text = formatAmountInput('2.125', locale);

    expect(parseAmountInput(text, locale)).toBe('2.125');
  },
);
