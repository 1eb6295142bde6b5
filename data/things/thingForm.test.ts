import { createThingFields } from '@data/records/thing';

import {
  createThingFormSchema,
  type ThingFormValues,
  toThingFormValues,
} from './thingForm';

function parseForm(values: Partial<ThingFormValues>) {
  const thing = createThingFields({ currency: 'USD', name: 'Drill' });
  return createThingFormSchema('en-US').safeParse({
    ...toThingFormValues(thing, 'en-US'),
    ...values,
  });
}

test.each([
  ['7,45', '7.45'],
  ['1,850', '1850.00'],
  ['0', '0.00'],
  [' ', null],
])('stores the value %j as %j', (value, expected) => {
  expect(parseForm({ value }).data?.value).toBe(expected);
});

test.each([
  [{ value: 'abc' }, 'value', 'Enter an amount, such as 40'],
  [{ value: '-5' }, 'value', 'Must be 0 or more'],
  [{ value: '1.855' }, 'value', 'USD has at most 2 decimals'],
  [{ value: '1.5', currency: 'JPY' }, 'value', 'JPY has no decimals'],
  [{ value: '1'.repeat(13) }, 'value', 'This amount is too large'],
  [{ name: '  ' }, 'name', 'Enter a name'],
  [{ name: 'a'.repeat(121) }, 'name', 'Use at most 120 characters'],
  [{ notes: 'a\0b' }, 'notes', 'Contains a character that can’t be saved'],
  [{ notes: 'a\ud800' }, 'notes', 'Contains a character that can’t be saved'],
  [{ purchaseDate: '2023-02-30' }, 'purchaseDate', 'Enter a valid date'],
])('rejects %j', (values, field, message) => {
  expect(parseForm(values).error?.issues).toMatchObject([
    { path: [field], message },
  ]);
});

test('reports every invalid field at once', () => {
  const issues = parseForm({ name: '', value: 'abc' }).error?.issues;

  expect(issues?.map(issue => issue.path[0])).toEqual(['name', 'value']);
});

test('counts a length in code points', () => {
  expect(parseForm({ name: '🔧'.repeat(120) }).success).toBe(true);
});

test('drops a blank detail row', () => {
  const details = [
    { label: '', value: ' ' },
    { label: 'Lens', value: '40 mm' },
  ];

  expect(parseForm({ details }).data?.details).toEqual([details[1]]);
});

test('reports a detail without a label at its own row', () => {
  const details = [
    { label: '', value: '' },
    { label: '', value: '40 mm' },
  ];

  expect(parseForm({ details }).error?.issues).toMatchObject([
    { path: ['details', 1, 'label'], message: 'Enter a label' },
  ]);
});
