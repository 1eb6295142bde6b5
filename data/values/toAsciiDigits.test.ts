import { toAsciiDigits } from './toAsciiDigits';

test.each(['٠١٩', '۰۱۹', '०१९', '০১৯', '၀၁၉', '０１９'])(
  'converts %s to 019',
  text => {
    expect(toAsciiDigits(text)).toBe('019');
  },
);

test('keeps other characters', () => {
  expect(toAsciiDigits('1,5 kg')).toBe('1,5 kg');
});
