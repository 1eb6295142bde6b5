import range from 'lodash/range';

import { SortedList } from './SortedList';

const compareNumbers = (a: number, b: number) => a - b;

test.each([4, 400])('stays sorted after %i additions and removals', count => {
  const list = new SortedList(range(0, 2 * count, 2), compareNumbers);

  range(2 * count - 1, 0, -2).forEach(odd => list.add(odd));
  range(0, count, 2).forEach(even => list.remove(even));

  expect(list.getItems()).toEqual([
    ...range(1, count, 2),
    ...range(count, 2 * count),
  ]);
});

test('omits an item that was added and removed between reads', () => {
  const list = new SortedList([1, 3], compareNumbers);

  list.add(2);
  list.remove(2);

  expect(list.getItems()).toEqual([1, 3]);
});

test('a change leaves an earlier result unchanged', () => {
  const list = new SortedList([1, 3], compareNumbers);
  const earlier = list.getItems();

  list.add(2);
  list.getItems();

  expect(earlier).toEqual([1, 3]);
});
