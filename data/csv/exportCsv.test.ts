import omit from 'lodash/omit';
import zipObject from 'lodash/zipObject';
import Papa from 'papaparse';

import { undoChanges } from '@data/inventory/undoChanges';
import { thingSchema } from '@data/records/thing';
import { saveThing } from '@data/things/saveThing';
import { importCsv, listThings, planCsv } from '@test/support/csvImport';
import { addThing, createTestInventory } from '@test/support/testInventory';

import { applyImport } from './applyImport';
import { buildThingsCsv } from './exportCsv';

function parseRows(text: string) {
  const [headers = [], ...rows] = Papa.parse<string[]>(text.trim()).data;
  return rows.map(cells => zipObject(headers, cells));
}

async function createHousehold() {
  const inventory = await createTestInventory();
  const garage = await addThing(inventory, 'Garage', {
    kind: 'space',
    icon: 'garage',
    color: 'blue',
  });
  await addThing(inventory, 'Box › A', {
    kind: 'container',
    parentId: garage.id,
    notes: 'Left',
  });
  const box = await addThing(inventory, 'Box › A', {
    kind: 'container',
    parentId: garage.id,
    notes: 'Right',
  });
  const drill = await addThing(inventory, 'Drill', {
    parentId: box.id,
    notes: '- oil; "often",\nin spring',
    serial: '007',
    value: '1.250',
    currency: 'KWD',
    quantity: 2,
    purchaseDate: '2024-03-01',
    details: [
      { label: 'Key', value: 'A1' },
      { label: 'Key', value: '=B2' },
      { label: 'Name', value: '' },
    ],
  });
  await addThing(inventory, "'=1+1");
  await addThing(inventory, 'Total');
  return { inventory, drill, box };
}

describe('the exported file', () => {
  test('starts with a byte order mark, so that Excel reads UTF-8', async () => {
    const { inventory } = await createHousehold();

    expect(await buildThingsCsv(inventory)).toMatch(
      /^\ufeff"Name","Kind","Location"/,
    );
  });

  test('holds only the selection, with paths and details', async () => {
    const { inventory, drill } = await createHousehold();

    const rows = parseRows(await buildThingsCsv(inventory, [drill.id]));

    expect(rows).toMatchObject([
      {
        Name: 'Drill',
        Location: 'Garage › Box › A',
        Value: '1.250',
        'Detail: Key': "'=B2",
      },
    ]);
  });

  test.each([
    '=1+1',
    '+1',
    '-1',
    '@SUM(A1)',
    '007',
    '1234567890123456',
    '12E3',
  ])('keeps %s as text', async name => {
    const inventory = await createTestInventory();
    await addThing(inventory, name);

    expect(parseRows(await buildThingsCsv(inventory))).toMatchObject([
      { Name: `'${name}` },
    ]);
  });

  test('has at most 100 detail columns and still holds every detail', async () => {
    const inventory = await createTestInventory();
    const createDetails = (prefix: string) =>
      Array.from({ length: 80 }, (_, index) => ({
        label: prefix + index,
        value: 'x',
      }));
    await addThing(inventory, 'A', { details: createDetails('a') });
    await addThing(inventory, 'B', { details: createDetails('b') });

    const text = await buildThingsCsv(inventory);

    expect(text.match(/Detail: /g)).toHaveLength(100);
    expect((await importCsv(text)).getThing('B')?.details).toEqual(
      createDetails('b'),
    );
  });
});

describe('importing an export', () => {
  test('changes nothing', async () => {
    const { inventory } = await createHousehold();
    await addThing(inventory, 'Cafe\u0301\u00a0set', {
      value: '140',
      notes: 'a\r\nb\u0007',
      details: [
        { label: 'Shoe  size', value: '4\u00a0m' },
        { label: 'Key', value: 'Z9' },
      ],
    });

    const plan = await planCsv(await buildThingsCsv(inventory), inventory);

    expect(plan).toMatchObject({
      drafts: [],
      problems: [],
      notices: [],
      unchangedCount: 7,
    });
  });

  test('gives an empty inventory the same Things', async () => {
    const { inventory } = await createHousehold();
    const toFieldsById = (things: { id: string }[]) =>
      new Map(things.map(thing => [thing.id, thingSchema.parse(thing)]));

    const { things } = await importCsv(await buildThingsCsv(inventory));

    expect(toFieldsById(things)).toEqual(
      toFieldsById(await listThings(inventory)),
    );
  });

  test('updates only the edited cells', async () => {
    const { inventory, drill } = await createHousehold();
    const text = (await buildThingsCsv(inventory)).replace('"A1"', '"A2"');

    const { plan, getThing } = await importCsv(text, inventory);

    expect(plan.drafts).toHaveLength(1);
    expect(getThing('Drill')).toMatchObject({
      ...omit(drill, 'updatedAt', 'writeId', 'priorWrites'),
      details: [{ label: 'Key', value: 'A2' }, ...drill.details.slice(1)],
    });
  });

  test('moves a Thing whose location was edited', async () => {
    const { inventory } = await createHousehold();
    const text = (await buildThingsCsv(inventory)).replace(
      '"Garage › Box › A"',
      '"Attic"',
    );

    const { getThing } = await importCsv(text, inventory);

    expect(getThing('Drill')?.path).toBe('Attic');
  });

  test('keeps the contents of a space that was renamed', async () => {
    const { inventory } = await createHousehold();
    const text = (await buildThingsCsv(inventory)).replace(
      '"Garage","Space"',
      '"Workshop","Space"',
    );

    const { getThing } = await importCsv(text, inventory);

    expect(getThing('Drill')?.path).toBe('Workshop › Box › A');
  });

  test('keeps the fields whose columns were deleted', async () => {
    const { inventory, drill } = await createHousehold();

    const { getThing } = await importCsv(
      `Holdall ID,Name\n${drill.id},Power drill`,
      inventory,
    );

    expect(getThing('Power drill')).toMatchObject(
      omit(drill, 'name', 'updatedAt', 'writeId', 'priorWrites'),
    );
  });

  test('keeps an edit made between the preview and the import', async () => {
    const { inventory, drill } = await createHousehold();
    const plan = await planCsv(
      `Holdall ID,Name\n${drill.id},Power drill`,
      inventory,
    );
    await saveThing(inventory, {
      id: drill.id,
      fields: { ...drill, notes: 'Synced' },
    });

    await applyImport(inventory, plan.drafts);

    expect(await listThings(inventory)).toContainEqual(
      expect.objectContaining({ name: 'Power drill', notes: 'Synced' }),
    );
  });

  test('reports a copied row', async () => {
    const { inventory, drill } = await createHousehold();

    const plan = await planCsv(
      `Holdall ID,Name\n${drill.id},Drill\n${drill.id},Saw`,
      inventory,
    );

    expect(plan.problems).toMatchObject([
      {
        row: 3,
        column: 'Holdall ID',
        message: expect.stringContaining('Repeats row 2'),
      },
    ]);
  });

  test('works again after an undo', async () => {
    const text = await buildThingsCsv((await createHousehold()).inventory);
    const { inventory, changes } = await importCsv(text);
    await undoChanges(inventory, changes);

    const { things } = await importCsv(text, inventory);

    expect(things).toHaveLength(6);
  });
});
