import { execFileSync } from 'node:child_process';

import { importCsv, planCsv } from '@test/support/csvImport';
import { createTestInventory } from '@test/support/testInventory';

describe('amounts', () => {
  test.each([
    ['1084.5', '1084.50', 'USD'],
    ['1.084,50', '1084.50', 'USD'],
    ['$1,084.50', '1084.50', 'USD'],
    ['1\u00a0084,50 €', '1084.50', 'EUR'],
    ["CHF 1'084.50", '1084.50', 'CHF'],
    ['¥1200.00', '1200', 'JPY'],
    ['1.0845E+03', '1084.50', 'USD'],
    ['0', '0.00', 'USD'],
    ['n/a', null, 'USD'],
  ])('reads %s', async (cell, value, currency) => {
    const { getThing } = await importCsv(`Name;Price\nDrill;${cell}`);

    expect(getThing('Drill')).toMatchObject({ value, currency });
  });

  test('reads $ as the chosen currency when that is a dollar', async () => {
    const { getThing } = await importCsv('Name,Price\nDrill,$5', undefined, {
      currency: 'CAD',
    });

    expect(getThing('Drill')?.currency).toBe('CAD');
  });

  test('keeps 84.50 on a German device', async () => {
    const inventory = await createTestInventory({ locale: 'de-DE' });

    const { getThing } = await importCsv('Name,Price\nDrill,84.50', inventory);

    expect(getThing('Drill')?.value).toBe('84.50');
  });
});

test('keeps 2024-03-01 on that day in Honolulu', () => {
  // Jest cannot change its own time zone, so this runs the importer's command.
  const output = execFileSync(
    'npm',
    [
      'run',
      '--silent',
      'import:preview',
      '--',
      'test/fixtures/csv/spreadsheet.csv',
    ],
    {
      env: { ...process.env, TZ: 'Pacific/Honolulu' },
      encoding: 'utf8',
    },
  );

  expect(JSON.parse(output).things).toContainEqual(
    expect.objectContaining({
      name: 'Cordless drill',
      purchaseDate: '2024-03-01',
      ancestorNames: ['Garage', 'Toolbox'],
    }),
  );
});

describe('problems', () => {
  test('reports a 600-character serial in row 3 of 5 before anything is written', async () => {
    const inventory = await createTestInventory();

    const plan = await planCsv(
      `Name,Serial\nA,1\nB,${'x'.repeat(600)}\nC,3\nD,4`,
      inventory,
    );

    expect(plan.problems).toEqual([
      {
        row: 3,
        column: 'Serial',
        message: 'Has 600 characters. The limit is 200.',
      },
    ]);
    expect(inventory.catalog.thingCount).toBe(0);
  });

  test.each([
    ['Price', 'about 40', 'isn’t an amount'],
    ['Price', '-5', 'Must be 0 or more'],
    ['Price', '0.125', 'USD has at most 2 decimals'],
    ['Qty', '2.5', 'isn’t a whole number'],
    ['Qty', '0', 'isn’t a whole number'],
    ['Purchased', '2023-02-30', 'isn’t a date'],
    ['Currency', 'dollars', 'isn’t a currency code'],
    ['Notes', 'Caf\ufffd', 'damaged or invisible character'],
    ['Brand', 'Acme\0', 'damaged or invisible character'],
    ['Room', 'x'.repeat(121), 'The limit is 120'],
    ['Room', 'a/'.repeat(50), 'nested at most 50 deep'],
  ])('reports %s %j', async (column, cell, expectedMessage) => {
    const plan = await planCsv(`Name,${column}\nDrill,${cell}`);

    expect(plan.problems).toEqual([
      { row: 2, column, message: expect.stringContaining(expectedMessage) },
    ]);
  });

  test.each([
    ['Name,Price\n,5', 'Every Thing needs a name'],
    ['Name,Price\nDrill,1,5', 'more cells than there are columns'],
    ['Name,Price\nTotal,5', 'row of totals'],
    ['Name,Price\nSubtotal,5\nDrill,5', 'row of totals'],
    ['Name,Price,Currency\nDrill,€5,GBP', 'The row’s currency is GBP'],
  ])('reports the row of %j', async (text, expectedMessage) => {
    const plan = await planCsv(text);

    expect(plan.problems).toMatchObject([
      { row: 2, message: expect.stringContaining(expectedMessage) },
    ]);
  });

  test.each(['$ -', '- €'])(
    'reads the accounting format %s as no value',
    async text => {
      const { getThing } = await importCsv(`Name,Price\nDrill,${text}`);

      expect(getThing('Drill')).toMatchObject({ value: null });
    },
  );

  test('creates no location for a row that is skipped', async () => {
    const { outline } = await importCsv(
      'Name,Room,Qty\nDrill,Garage,many\nSaw,Shed,1',
    );

    expect(outline).toEqual(['Shed (space)', 'Shed › Saw (item)']);
  });
});

describe('columns without a field', () => {
  test('become details, also when a header repeats or is blank', async () => {
    const { getThing } = await importCsv('Name,Key,Key,\nBike,A1,B2,spare');

    expect(getThing('Bike')?.details).toEqual([
      { label: 'Key', value: 'A1' },
      { label: 'Key', value: 'B2' },
      { label: 'Column 4', value: 'spare' },
    ]);
  });

  test('go to the notes when they are too long for a detail', async () => {
    const story = 'x'.repeat(201);

    const { getThing } = await importCsv(
      `Name,Notes,Story\nClock,Wind weekly,${story}`,
    );

    expect(getThing('Clock')?.notes).toBe(`Wind weekly\nStory: ${story}`);
  });
});
