import { createThingFields, type ThingFields } from '@data/records/thing';

import { findMatchSnippet } from './matchSnippet';
import { getSearchText } from './searchText';
import { searchThings } from './searchThings';

function createFields(fields: Partial<ThingFields>) {
  return createThingFields({ currency: 'USD', name: 'Thing', ...fields });
}

function isFound(query: string, fields: Partial<ThingFields>) {
  const thing = { searchText: getSearchText(createFields(fields)) };
  return searchThings([thing], query).length === 1;
}

test.each([
  ['дрель', 'Дрель'],
  ['工具', '电动工具箱'],
  ['echelle', 'Échelle'],
  ['12"', '12" blade'],
  ['12”', '12" blade'],
  ["sam's", 'Sam’s bike'],
  ['fussball', 'Fußball'],
  ['tromso', 'Tromsø'],
  ['lodz', 'Łódź'],
  ['oeuf', 'Œuf'],
  ['usb', 'ＵＳＢ'],
  ['ΚΟΣ', 'κόσμος'],
  ['istanbul', 'İstanbul'],
  ['box  a ', 'Box A'],
  ['100%', '100% wool'],
])('%j finds %j', (query, name) => {
  expect(isFound(query, { name })).toBe(true);
});

test.each([
  ['SPRING', 'guitar string'],
  ['カス', 'ガス'],
  ['カ', 'ガス'],
  ['a_c', 'abc'],
  [`${'a'.repeat(32)}b`, 'a'.repeat(40)],
])('%j does not find %j', (query, name) => {
  expect(isFound(query, { name })).toBe(false);
});

test.each([
  { description: 'oil every spring' },
  { notes: 'oil every\nspring' },
  { serial: 'EVERY SPRING' },
  { placeName: 'every spring' },
  { details: [{ label: 'Oil', value: 'every spring' }] },
])('searches %j', fields => {
  expect(isFound('EVERY SPRING', fields)).toBe(true);
});

test('does not match across two fields', () => {
  expect(isFound('red box', { name: 'Red', notes: 'box' })).toBe(false);
});

test('finds only the matching Things of a long list, in order', () => {
  const things = Array.from({ length: 450 }, (_, index) => ({
    searchText: [0, 99, 100, 449].includes(index) ? `drill ${index}` : 'saw',
  }));

  expect(searchThings(things, 'drill').map(thing => thing.searchText)).toEqual([
    'drill 0',
    'drill 99',
    'drill 100',
    'drill 449',
  ]);
});

test('a snippet shows the match as the user wrote it', () => {
  const thing = createFields({ notes: 'Für Fußball im Park' });

  expect(findMatchSnippet(thing, 'fussball')).toEqual({
    label: 'Notes',
    before: 'Für ',
    match: 'Fußball',
    after: ' im Park',
  });
});

test('a snippet of long text starts at a word near the match', () => {
  const thing = createFields({ notes: `${'lorem '.repeat(50)}oil it` });

  expect(findMatchSnippet(thing, 'oil')?.before).toBe('…lorem lorem ');
});

test('a match in the name has no snippet', () => {
  const thing = createFields({ name: 'Oil can', notes: 'oil' });

  expect(findMatchSnippet(thing, 'oil')).toBeNull();
});
