/** The server's tests read the same table, so both languages enforce the same rules. */
import { canContain } from '@data/things/hierarchy';

import cases from '../../test/fixtures/rule-cases.json';
import { SCHEMAS } from './collections';
import type { Collection } from './RecordStamps';
import type { ThingKind } from './thing';

function isValid(collection: string, changes: object): boolean {
  const name = collection as Collection;
  return SCHEMAS[name].safeParse({ ...cases.validFields[name], ...changes })
    .success;
}

test.each(cases.records)(
  '$collection with $changes is valid: $isValid',
  row => {
    expect(isValid(row.collection, row.changes)).toBe(row.isValid);
  },
);

test.each(cases.lengths)(
  '$field of $collection holds $maxLength code points',
  ({ collection, field, maxLength }) => {
    expect(isValid(collection, { [field]: '🔧'.repeat(maxLength) })).toBe(true);
    expect(isValid(collection, { [field]: 'x'.repeat(maxLength + 1) })).toBe(
      false,
    );
  },
);

test.each(cases.parents)('$parent can contain $child: $isValid', row => {
  expect(canContain(row.parent as ThingKind, row.child as ThingKind)).toBe(
    row.isValid,
  );
});
