import { toFileUri, toPath, toSafeFileName } from './paths';

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));

test('a path with spaces and non-ASCII letters survives conversion to a URI', () => {
  const uri = toFileUri('/caches/Зима 2027.pdf');

  expect(uri).toBe('file:///caches/%D0%97%D0%B8%D0%BC%D0%B0%202027.pdf');
  expect(toPath(uri)).toBe('/caches/Зима 2027.pdf');
});

test.each([
  ['../holdall.db', '_._holdall.db'],
  ['..', '_.'],
  ['Invoice #7 50%?.pdf', 'Invoice _7 50__.pdf'],
  ['冬服.pdf', '冬服.pdf'],
])('the file name %p becomes %p', (fileName, expected) => {
  expect(toSafeFileName(fileName)).toBe(expected);
});

test('a long file name keeps its extension and whole characters', () => {
  expect(toSafeFileName(`${'📦'.repeat(100)}a.pdf`)).toBe(
    `${'📦'.repeat(37)}a.pdf`,
  );
});
