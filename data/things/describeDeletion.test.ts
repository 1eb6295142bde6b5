import { createGarage } from '@test/support/garage';

import { describeDeletion } from './describeDeletion';

const TOP_LEVEL = 'Delete and move to top level';

test.each([
  [['drill'], ['Delete']],
  [['box', 'drill'], ['Delete']],
  [['house'], ['Delete']],
  [['box'], ['Delete and move to Garage', TOP_LEVEL]],
  [
    ['garage', 'box'],
    ['Delete and move to House', TOP_LEVEL],
  ],
  [
    ['house', 'box'],
    ['Delete and move up one level', TOP_LEVEL],
  ],
] as const)('deleting %j offers %j', async (names, expected) => {
  const fixture = await createGarage();
  const { catalog } = fixture.inventory;
  const things = names.map(name => catalog.getThing(fixture[name].id)!);

  const { choices } = describeDeletion(catalog, things);

  expect(choices.map(({ label }) => label)).toEqual(expected);
});
