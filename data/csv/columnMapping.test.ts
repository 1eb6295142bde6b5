import { importCsv, suggestColumns } from '@test/support/csvImport';

import { assignField, suggestMapping } from './columnMapping';
import { listOpenDecisions } from './columns';
import { parseTable } from './parseTable';

function suggestFields(text: string) {
  return suggestMapping(parseTable('things.csv', text), 'USD');
}

function listDecisions(text: string) {
  return listOpenDecisions(suggestColumns(text).columns, 'en-US').map(
    decision => decision.message,
  );
}

describe('the suggested mapping', () => {
  test.each([
    [
      'ITEM ,room,Box,QTY,Cost,Serial No.,Purchased',
      [
        'name',
        'location',
        'container',
        'quantity',
        'value',
        'serial',
        'purchaseDate',
      ],
    ],
    ['Item #,Item,Value,Price', ['detail', 'name', 'detail', 'value']],
    ['Description,Brand', ['name', 'detail']],
    ['ID,Name,Name', ['detail', 'name', 'detail']],
    ['Name,Type', ['name', 'detail']],
  ])('maps %s', (header, expectedFields) => {
    const row = expectedFields.map(() => 'x').join(',');

    expect(suggestFields(`${header}\n${row}`).fields).toEqual(expectedFields);
  });

  test('takes the currency from the header', () => {
    expect(suggestFields('Name,Price (EUR)\nDrill,5').currency).toBe('EUR');
  });

  test('turns the former column into a detail when a field is reassigned', () => {
    const mapping = assignField(
      suggestFields('Name,Model\nDrill,X1'),
      1,
      'name',
    );

    expect(mapping.fields).toEqual(['detail', 'name']);
  });
});

describe('open decisions', () => {
  test.each([
    ['Colour,Size\nRed,L', 'Choose the column that holds the names.'],
    [
      'Name,Purchased\nDrill,03/04/2024',
      'What does “03/04/2024” mean in “Purchased”? Choose April 3, 2024 or March 4, 2024.',
    ],
    [
      'Name,Purchased\nDrill,24-03-01',
      'What does “24-03-01” mean in “Purchased”? Choose March 24, 2001 or March 1, 2024.',
    ],
    [
      'Name,Price\nDrill,"1,850"',
      'What does “1,850” mean in “Price”? Choose 1850 or 1 point 85.',
    ],
    [
      'HB.name,HB.purchase_date\nDrill,03/04/2024',
      expect.stringContaining('03/04/2024'),
    ],
    [
      'Name,Purchased\nA,13/04/2024\nB,04/13/2024\nC,03/04/2024',
      expect.stringContaining('03/04/2024'),
    ],
  ])('asks about %j', (text, expectedMessage) => {
    expect(listDecisions(text)).toEqual([expectedMessage]);
  });

  test('asks nothing when both readings agree', () => {
    expect(listDecisions('Name,Purchased\nDrill,04/04/2024')).toEqual([]);
  });

  test('applies the answer to the column', async () => {
    const { getThing } = await importCsv(
      'Name,Purchased\nDrill,03/04/2024',
      undefined,
      { answers: { 1: 'monthFirst' } },
    );

    expect(getThing('Drill')?.purchaseDate).toBe('2024-03-04');
  });

  test('decides each column by its other values', async () => {
    const { getThing } = await importCsv(
      'Name;Price;Purchased;Warranty ends\nDrill;1.850;03/04/2024;03/04/2026\nSaw;12,5;25/12/2023;12/25/2025',
    );

    expect(getThing('Drill')).toMatchObject({
      value: '1850.00',
      purchaseDate: '2024-04-03',
      warrantyEndDate: '2026-03-04',
    });
  });
});
