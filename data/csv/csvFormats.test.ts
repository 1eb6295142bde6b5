import { importCsv, readCsvFixture } from '@test/support/csvImport';

describe('a Homebox file', () => {
  const text = readCsvFixture('homebox.csv');

  test('builds the tree from location rows, paths and parent items', async () => {
    const { outline } = await importCsv(text);

    expect(outline).toEqual([
      'Garage (space)',
      'Study (space)',
      'Garage › 1/2" sockets (container)',
      'Garage › 1/2" sockets › Ratchet (item)',
      'Study › Film camera (container)',
      'Study › Film camera › Lens (item)',
    ]);
  });

  test('keeps every column that has a value', async () => {
    const { getThing } = await importCsv(text);

    expect(getThing('Film camera')).toMatchObject({
      description: '35 mm rangefinder',
      value: '320.00',
      serial: 'RF-482116',
      purchaseDate: '2024-03-01',
      warrantyEndDate: '2027-03-01',
      details: [
        { label: 'Tags', value: 'photo, film' },
        { label: 'Asset ID', value: '000-001' },
        { label: 'Insured', value: 'true' },
        { label: 'Purchase from', value: 'Flea market' },
        { label: 'Manufacturer', value: 'Olympia' },
      ],
    });
  });

  test('reads a price of 0 as unset and removes the formula guard', async () => {
    const { getThing } = await importCsv(text);

    expect(getThing('Lens')).toMatchObject({
      value: null,
      notes: '- check the aperture',
    });
  });

  test('reads the older columns, separated by tabs', async () => {
    const { getThing } = await importCsv(
      'HB.name\tHB.labels\tHB.purchase_time\nSaw\ttools\t12/25/2023',
    );

    expect(getThing('Saw')).toMatchObject({
      purchaseDate: '2023-12-25',
      details: [{ label: 'Tags', value: 'tools' }],
    });
  });

  test('moves a long name to the notes', async () => {
    const name = 'n'.repeat(255);

    const { things } = await importCsv(`HB.name\n${name}`);

    expect(things).toMatchObject([
      { name: `${'n'.repeat(119)}…`, notes: `Name: ${name}` },
    ]);
  });
});

describe('a Sortly file', () => {
  const text = readCsvFixture('sortly.csv');

  test('builds the tree from folders', async () => {
    const { outline } = await importCsv(text);

    expect(outline).toEqual([
      'Attic (space)',
      'Attic › In/out (container)',
      'Attic › In/out › Crate (container)',
      'Attic › In/out › Tent (item)',
      'Attic › In/out › Crate › Gas canister (item)',
    ]);
  });

  test('takes the price of one unit as the value', async () => {
    const { getThing } = await importCsv(text);

    expect(getThing('Tent')).toMatchObject({ value: '240.00', quantity: 2 });
  });

  test('keeps a quantity of 0 as a detail', async () => {
    const { getThing } = await importCsv(text);

    expect(getThing('Gas canister')?.details).toContainEqual({
      label: 'Quantity',
      value: '0',
    });
  });
});

describe('an Inventory file', () => {
  const text = readCsvFixture('inventory.csv');

  test('places children that precede their container', async () => {
    const { outline } = await importCsv(text);

    expect(outline).toEqual([
      'Cable pouch (container)',
      'Cable pouch › Batteries (item)',
      'Cable pouch › Travel adapter (item)',
    ]);
  });

  test('reads epoch dates and each row’s currency', async () => {
    const { getThing } = await importCsv(text);

    expect(getThing('Travel adapter')).toMatchObject({
      purchaseDate: '2024-03-01',
      value: '1200',
      currency: 'JPY',
    });
  });

  test('does not take the copy number for a serial', async () => {
    const { getThing } = await importCsv(text);

    expect(getThing('Travel adapter')).toMatchObject({
      serial: null,
      details: expect.arrayContaining([{ label: 'Copy number', value: '2' }]),
    });
  });
});

test("keeps Sortly's total as a detail when the file has no price", async () => {
  const { getThing } = await importCsv('Entry Name,Quantity,Value\nSaw,2,20');

  expect(getThing('Saw')?.details).toEqual([{ label: 'Value', value: '20' }]);
});

test('recognizes spreadsheet headers with a number sign', async () => {
  const { getThing } = await importCsv('Name,Serial#,Box #\nSaw,007,A3');

  expect(getThing('Saw')).toMatchObject({ serial: '007', path: 'A3' });
});
