import { importCsv } from '@test/support/csvImport';
import {
  addThing,
  createTestInventory,
  removeThingLimit,
} from '@test/support/testInventory';

describe('locations', () => {
  test.each([
    'Garage / Box',
    'Garage/Box',
    'Garage > Box',
    'Garage>Box',
    'Garage -> Box',
    'Garage › Box',
  ])('turns %s into a space and a container', async path => {
    const { outline } = await importCsv(`Name,Location\nDrill,${path}`);

    expect(outline).toEqual([
      'Garage (space)',
      'Garage › Box (container)',
      'Garage › Box › Drill (item)',
    ]);
  });

  test.each([
    ['1/2 inch bits', '1/2 inch bits'],
    ['Study / A/V shelf', 'Study › A/V shelf'],
    ['A/V cabinet', 'A/V cabinet'],
    ['Closet w/ mirror', 'Closet w/ mirror'],
    ['Bolts >5 mm', 'Bolts >5 mm'],
    ['N/A', ''],
  ])('does not split the name in %s', async (path, expectedPath) => {
    const { getThing } = await importCsv(`Name,Location\nDrill,${path}`);

    expect(getThing('Drill')?.path).toBe(expectedPath);
  });

  test('finds a parent by name when the rows have IDs', async () => {
    const { getThing } = await importCsv('ID,Name,Parent\n1,Box,\n2,Drill,Box');

    expect(getThing('Drill')?.path).toBe('Box');
  });

  test('nests a box in a room whatever the order of their columns', async () => {
    const { getThing } = await importCsv('Box,Name,Room\nA,Drill,Garage');

    expect(getThing('Drill')?.path).toBe('Garage › A');
  });

  test('reuses the spaces and containers that exist', async () => {
    const inventory = await createTestInventory();
    const garage = await addThing(inventory, 'Garage', { kind: 'space' });
    const box = await addThing(inventory, 'Box', {
      kind: 'container',
      parentId: garage.id,
    });

    const { things, getThing } = await importCsv(
      'Name,Location\nDrill,GARAGE / box',
      inventory,
    );

    expect(getThing('Drill')?.parentId).toBe(box.id);
    expect(things).toHaveLength(3);
  });

  test('uses the row that a path names as the container', async () => {
    const { outline } = await importCsv(
      'Name,Location\nHammer,Garage / Toolbox\nToolbox,Garage',
    );

    expect(outline).toEqual([
      'Garage (space)',
      'Garage › Toolbox (container)',
      'Garage › Toolbox › Hammer (item)',
    ]);
  });

  test('makes every new location above a space a space', async () => {
    const { outline } = await importCsv(
      'Name,Kind,Location\nPantry,Space,Home / Kitchen',
    );

    expect(outline).toEqual([
      'Home (space)',
      'Home › Kitchen (space)',
      'Home › Kitchen › Pantry (space)',
    ]);
  });

  test('warns about a Thing that is already there', async () => {
    const inventory = await createTestInventory();
    await addThing(inventory, 'Drill');

    const { plan } = await importCsv('Name\nDrill', inventory);

    expect(plan.notices).toMatchObject([
      { row: 2, message: 'You already have “Drill” there. This adds another.' },
    ]);
  });
});

describe('parents', () => {
  test.each([
    ['ID', 'ID,Name,Parent ID\n1,Bag,2\n2,Case,1'],
    ['name', 'Name,Parent\nBag,Case\nCase,Bag'],
  ])(
    'imports both of two rows that name each other as parent by %s',
    async (_, text) => {
      const { outline, plan } = await importCsv(text);

      expect(outline).toEqual(['Bag (container)', 'Bag › Case (container)']);
      expect(plan.notices).toMatchObject([
        {
          row: 2,
          message:
            "Can't put a Thing inside itself, so it goes to the top level.",
        },
      ]);
    },
  );

  test('imports a row whose parent is missing, and says so', async () => {
    const { outline, plan } = await importCsv('ID,Name,Parent ID\n1,Lens,9');

    expect(outline).toEqual(['Lens (item)']);
    expect(plan.notices).toMatchObject([
      { row: 2, message: expect.stringContaining('“9”') },
    ]);
  });

  test('starts again at the top level below the deepest nesting', async () => {
    const inventory = await createTestInventory();
    await removeThingLimit(inventory);
    const rows = Array.from(
      { length: 60 },
      (_, index) => `${index + 1},Box ${index + 1},${index || ''}`,
    );

    const { things, getThing } = await importCsv(
      ['ID,Name,Parent ID', ...rows].join('\n'),
      inventory,
    );

    expect(things).toHaveLength(60);
    expect(getThing('Box 51')?.parentId).toBeNull();
  });
});
