import {
  createSourceFile,
  createTestFileStore,
} from '@test/support/testInventory';

import { CSV_LIMITS, parseTable } from './parseTable';
import { readCsvFile } from './readCsvFile';

describe('parseTable', () => {
  test.each([
    ['commas', 'Name,Notes\nCafé,"a, b"\nSaw,c\n'],
    ['semicolons', 'Name;Notes\nCafé;a, b\nSaw;c\n'],
    ['tabs', 'Name\tNotes\nCafé\ta, b\nSaw\tc'],
    ['a byte order mark', '\ufeff"Name","Notes"\nCafé,"a, b"\nSaw,c'],
    ['mixed line endings', 'Name,Notes\r\nCafé,"a, b"\rSaw,c\n'],
    ['extra spaces', ' Name , Notes \n Café , "a, b"\nSaw,\u00a0c'],
    ['a title', 'My things, 2024;;\n\nName;Notes\nCafé;a, b\nSaw;c'],
    ['a separator hint', 'sep=;\nName;Notes\nCafé;a, b\nSaw;c'],
    ['group names', 'What,More\nName,Notes\nCafé,"a, b"\nSaw,c'],
    ['empty rows', 'Name,Notes\n,\nCafé,"a, b"\n  \nSaw,c\n,\n\n'],
    ['separate accents', 'Name,Notes\nCafe\u0301,"a, b"\nSaw,c'],
    ['a code fence', '```csv\nName,Notes\nCafé,"a, b"\nSaw,c\n```'],
  ])('reads a file with %s like a clean one', (_, text) => {
    const { headers, rows } = parseTable('things.csv', text);

    expect([headers, ...rows.map(row => row.cells)]).toEqual([
      ['Name', 'Notes'],
      ['Café', 'a, b'],
      ['Saw', 'c'],
    ]);
  });

  test('numbers rows as a spreadsheet does', () => {
    const { rows } = parseTable(
      'things.csv',
      'Title\n\nName,Notes\nDrill,"a\nb"\n\nSaw,c',
    );

    expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
  });

  test('does not take a Thing called Box for the header', () => {
    const { headers } = parseTable(
      'things.csv',
      'Gegenstand,Ort\nSäge,Keller\nBox,Keller',
    );

    expect(headers).toEqual(['Gegenstand', 'Ort']);
  });

  test('accepts the largest number of rows', () => {
    const { rows } = parseTable(
      'things.csv',
      `Name\n${'a\n'.repeat(CSV_LIMITS.rowCount)}`,
    );

    expect(rows).toHaveLength(CSV_LIMITS.rowCount);
  });

  test.each([
    ['is empty', '\n\n'],
    ['has no rows below its column names', 'Name,Notes\n'],
    [
      'has a quotation mark without its pair in row 3',
      'Name,Notes\nDrill,a\nSaw,"b\nTent,c',
    ],
    [
      'has more than 100,000 rows',
      `Name\n${'a\n'.repeat(CSV_LIMITS.rowCount + 1)}`,
    ],
    [
      'has more than 1,000 columns',
      `Name${',a'.repeat(CSV_LIMITS.columnCount)}\nDrill`,
    ],
  ])('refuses a file that %s', (reason, text) => {
    expect(() => parseTable('things.csv', text)).toThrow(
      `“things.csv” ${reason}`,
    );
  });
});

describe('readCsvFile', () => {
  test.each([
    ['Windows-1252', Buffer.from('Name\nCafé', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffName\nCafé', 'utf16le')],
  ])('refuses %s text and says how to save it', async (_, content) => {
    const files = createTestFileStore();
    const source = await createSourceFile(files, 'things.csv', content);

    await expect(readCsvFile(files, source)).rejects.toThrow(
      /isn’t UTF-8 text.*CSV UTF-8/,
    );
  });

  test('refuses a file over 50 MB without reading it', async () => {
    const source = {
      uri: 'file:///missing',
      fileName: 'big.csv',
      bytes: CSV_LIMITS.fileBytes + 1,
    };

    await expect(readCsvFile(createTestFileStore(), source)).rejects.toThrow(
      '“big.csv” is larger than 50 MB',
    );
  });
});

test('skips a header that repeats among the rows', () => {
  const { rows } = parseTable(
    'things.csv',
    'Name,Room\nDrill,Garage\nName,Room\nSaw,Shed',
  );

  expect(rows.map(row => row.rowNumber)).toEqual([2, 4]);
});
