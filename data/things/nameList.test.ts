import { MAX_NAME_COUNT, nameListSchema, parseNameList } from './nameList';

test.each([
  ['Saw\nDrill', ['Saw', 'Drill']],
  ['  Saw \r\n\r\n\tDrill\n', ['Saw', 'Drill']],
  ['- Saw\n• Drill\n3. File', ['Saw', 'Drill', 'File']],
  ['3.5 mm cable\n12" blade', ['3.5 mm cable', '12" blade']],
  ['Chair\nChair', ['Chair', 'Chair']],
])('parses %j', (text, expectedNames) => {
  expect(parseNameList(text)).toEqual(expectedNames);
});

test.each([
  ['no name', ' \n', 'Enter at least one name'],
  [
    'too many names',
    'Saw\n'.repeat(MAX_NAME_COUNT + 1),
    'Add at most 500 names at a time',
  ],
  [
    'a name that is too long',
    `Saw\n${'x'.repeat(121)}`,
    `“${'x'.repeat(20)}…”: Use at most 120 characters`,
  ],
])('refuses a list with %s', (_, text, expectedMessage) => {
  expect(nameListSchema.safeParse(text).error?.issues[0]?.message).toBe(
    expectedMessage,
  );
});
