import { createGarage } from '@test/support/garage';

import { classifyScan } from './contentsCheck';

test.each([
  ['box', 'drill', 'child'],
  ['garage', 'drill', 'nested'],
  ['box', 'bike', 'mislocated'],
  ['box', 'box', 'unfit'],
  ['box', 'garage', 'unfit'],
] as const)(
  'checking %s, a scanned %s is %s',
  async (parent, scanned, expected) => {
    const fixture = await createGarage();

    const { status } = classifyScan(
      fixture.inventory.catalog,
      fixture[parent].id,
      fixture[scanned].id,
    );

    expect(status).toBe(expected);
  },
);
