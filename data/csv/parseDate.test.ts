import { parseDate, parseEpochDate } from './parseDate';

describe('parseDate', () => {
  test.each([
    '2024-03-01',
    '2024/3/1',
    '20240301',
    '2024-03-01T23:30:00-10:00',
    '01/03/2024',
    '1.3.24',
    '01/03/2024 9:15 PM',
    '1 Mar 2024',
    '01-MAR-24',
    'March 1st, 2024',
    'Friday, March 1, 2024',
    '45352',
  ])('reads %s', text => {
    expect(parseDate(text, 'dayFirst')).toBe('2024-03-01');
  });

  test('reads the month first when told to', () => {
    expect(parseDate('01/03/2024', 'monthFirst')).toBe('2024-01-03');
  });

  test.each([
    '2023-02-29',
    '31/04/2024',
    '01/13/2024',
    '2024',
    'March 2024',
    '1 Smarch 2024',
    '0000-00-00',
    'soon',
  ])('rejects %s', text => {
    expect(parseDate(text, 'dayFirst')).toBeNull();
  });
});

describe('parseEpochDate', () => {
  test('rejects epoch seconds', () => {
    expect(parseEpochDate('1709251200')).toBeNull();
  });

  test.each(['-10:00', '-05:00', 'Z', '+05:30', '+09:00', '+13:00'])(
    'reads a midnight at UTC offset %s',
    offset => {
      const time = Date.parse(`2024-03-01T00:00:00${offset}`);

      expect(parseEpochDate(String(time))).toBe('2024-03-01');
    },
  );
});
