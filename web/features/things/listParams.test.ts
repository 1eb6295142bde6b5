import { formatListParams, getNextSort, parseListParams } from './listParams';

const DEFAULTS = parseListParams('');

test('the default list has no query string', () => {
  expect(formatListParams(DEFAULTS)).toBe('');
});

test('every parameter survives the URL', () => {
  const params = {
    q: '12" blade & 50% ',
    kind: 'item',
    in: 'abc',
    tagged: true,
    sort: 'value',
    order: 'ascending',
    view: 'cards',
  } as const;

  expect(parseListParams(formatListParams(params))).toEqual(params);
});

test('an invalid value becomes the default', () => {
  expect(parseListParams('kind=pet&sort=constructor&tagged=maybe&in=')).toEqual(
    DEFAULTS,
  );
});

test.each([
  ['name', 'ascending'],
  ['value', 'descending'],
  ['updated', 'ascending'],
] as const)('choosing %s on the default list sorts %s', (column, order) => {
  expect(getNextSort(DEFAULTS, column)).toEqual({ sort: column, order });
});
