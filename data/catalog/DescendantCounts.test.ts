import fc from 'fast-check';

import { listDescendants } from '@data/things/tree';

import { CatalogIndex } from './CatalogIndex';
import type { ThingSummary } from './ThingSummary';

const IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

/** Any parent is allowed, because a sync can deliver a cycle or a missing parent. */
const changeArbitrary = fc.record({
  id: fc.constantFrom(...IDS),
  kind: fc.constantFrom('item', 'container', 'space'),
  parentId: fc.constantFrom(null, ...IDS),
  isDeleted: fc.boolean(),
});

const writeArbitrary = fc.record({
  changes: fc.uniqueArray(changeArbitrary, { selector: change => change.id }),
  countedIds: fc.subarray(IDS),
});

test('a cached count equals the number of descendants after any writes', () => {
  fc.assert(
    fc.property(fc.array(writeArbitrary), writes => {
      const index = new CatalogIndex('en');
      for (const { changes, countedIds } of writes) {
        index.updateSummaries(
          changes.map(change => change.id),
          changes.filter(
            change => !change.isDeleted,
          ) as unknown as ThingSummary[],
        );

        expect(
          countedIds.map(id => index.descendantCounts.getCount(id)),
        ).toEqual(countedIds.map(id => listDescendants(index, id).length));
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
