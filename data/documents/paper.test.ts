import { getDefaultPaper } from './paper';

test.each([
  ['en-US', 'letter'],
  ['zh-Hans-CA', 'letter'],
  ['en-GB', 'a4'],
  ['ca', 'a4'],
])('the locale %s defaults to %s', (locale, expected) => {
  expect(getDefaultPaper(locale)).toBe(expected);
});
