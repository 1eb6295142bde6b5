import { formatMoney, formatValue } from './formatMoney';
import { sumValues } from './money';

test.each([
  ['19.99', 'EUR', '€19.99'],
  ['1500', 'JPY', '¥1,500'],
  ['2.125', 'KWD', 'KWD\u00a02.125'],
  ['18.00', 'USD', '$18.00'],
  ['999999999999.999', 'KWD', 'KWD\u00a0999,999,999,999.999'],
])('displays %s %s as %s', (amount, currency, expected) => {
  expect(formatMoney({ amount, currency }, 'en-US')).toBe(expected);
});

test.each([
  ['320.00', '$320'],
  ['320.50', '$320.50'],
])('displays the value %s as %s', (amount, expected) => {
  expect(formatValue({ amount, currency: 'USD' }, 'en-US')).toBe(expected);
});

test('sums without floating-point error', () => {
  const totals = sumValues([
    { value: '0.10', currency: 'USD', quantity: 1 },
    { value: '0.2', currency: 'USD', quantity: 1 },
  ]);

  expect(totals).toEqual([{ amount: '0.30', currency: 'USD' }]);
});

test('keeps one total per currency', () => {
  const totals = sumValues([
    { value: '1500', currency: 'JPY', quantity: 2 },
    { value: '5.00', currency: 'EUR', quantity: 1 },
    { value: null, currency: 'USD', quantity: 1 },
  ]);

  expect(totals).toEqual([
    { amount: '5.00', currency: 'EUR' },
    { amount: '3000', currency: 'JPY' },
  ]);
});
