import type { ThingFields } from '@data/records/thing';
import { createGarage } from '@test/support/garage';
import {
  addThing,
  createTestInventory,
  removeThingLimit,
} from '@test/support/testInventory';

import { moveThings } from './moveThings';
import { saveThing } from './saveThing';

test('a moved container keeps its contents', async () => {
  const { inventory, house, box, drill, getPath } = await createGarage();

  await moveThings(inventory, [box.id], house.id);

  expect(getPath(drill)).toBe('House › Box A › Drill');
});

test('a Thing selected with its container stays inside it', async () => {
  const { inventory, box, drill, getPath } = await createGarage();

  await moveThings(inventory, [box.id, drill.id], null);

  expect(getPath(drill)).toBe('Box A › Drill');
});

test.each([
  ['garage', 'box', "Can't put a Thing inside itself"],
  ['box', 'box', "Can't put a Thing inside itself"],
  ['drill', 'bike', 'An item can’t contain other Things'],
] as const)('moving %s into %s is rejected', async (child, parent, message) => {
  const things = await createGarage();

  await expect(
    moveThings(things.inventory, [things[child].id], things[parent].id),
  ).rejects.toThrow(message);
});

test('one rejected Thing cancels the whole move', async () => {
  const { inventory, box, bike, getPath } = await createGarage();
  const attic = await addThing(inventory, 'Attic', { kind: 'space' });

  await expect(
    moveThings(inventory, [bike.id, attic.id], box.id),
  ).rejects.toThrow('A space can only go in a space');
  expect(getPath(bike)).toBe('House › Garage › Bike');
});

test.each([
  ['box', 'item', 'Move its contents out before making it an item'],
  ['house', 'container', 'Move the spaces out before making it a container'],
] as const)('%s cannot become %s', async (name, kind, message) => {
  const things = await createGarage();
  const thing = things[name];

  await expect(
    saveThing(things.inventory, { id: thing.id, fields: { ...thing, kind } }),
  ).rejects.toThrow(message);
});

describe('nesting', () => {
  async function createChain(depth: number) {
    const inventory = await createTestInventory();
    await removeThingLimit(inventory);
    let parentId: string | null = null;
    for (let level = 0; level < depth; level++) {
      const fields: Partial<ThingFields> = { kind: 'container', parentId };
      parentId = (await addThing(inventory, 'Box', fields)).id;
    }
    return { inventory, parentId };
  }

  test('a 51st level is rejected', async () => {
    const { inventory, parentId } = await createChain(50);

    await expect(addThing(inventory, 'Pin', { parentId })).rejects.toThrow(
      'at most 50 deep',
    );
  });

  test("a move counts the levels of the container's contents", async () => {
    const { inventory, parentId } = await createChain(49);
    const tin = await addThing(inventory, 'Tin', { kind: 'container' });
    await addThing(inventory, 'Pin', { parentId: tin.id });

    await expect(moveThings(inventory, [tin.id], parentId)).rejects.toThrow(
      'at most 50 deep',
    );
  });
});
