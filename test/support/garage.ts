import { addThing, createTestInventory } from './testInventory';

/** Opens an inventory that holds House › Garage › (Bike, Box A › Drill). */
export async function createGarage() {
  const inventory = await createTestInventory();
  const house = await addThing(inventory, 'House', { kind: 'space' });
  const garage = await addThing(inventory, 'Garage', {
    kind: 'space',
    parentId: house.id,
  });
  const box = await addThing(inventory, 'Box A', {
    kind: 'container',
    parentId: garage.id,
  });
  const bike = await addThing(inventory, 'Bike', { parentId: garage.id });
  const drill = await addThing(inventory, 'Drill', { parentId: box.id });

  /** Returns the Thing's path, itself included, or '' when it is deleted. */
  const getPath = (thing: { id: string }) =>
    inventory.catalog.formatPath(thing.id);

  return { inventory, house, garage, box, bike, drill, getPath };
}
