import { getPageTexts } from '@test/support/documents';
import { addThing, createTestInventory } from '@test/support/testInventory';

import { buildLabelSheets } from './buildLabelSheets';
import { LABEL_FORMATS } from './labelFormats';

async function printLabels(
  name: string,
  labelCount: number,
  startPosition = 1,
) {
  const inventory = await createTestInventory();
  const garage = await addThing(inventory, 'Garage', { kind: 'space' });
  const { id } = await addThing(inventory, name, { parentId: garage.id });
  const things = Array.from({ length: labelCount }, () =>
    inventory.catalog.getThing(id)!,
  );
  const options = {
    format: LABEL_FORMATS.a4Small,
    startPosition,
    linkDomain: null,
  };
  return getPageTexts(buildLabelSheets(inventory.catalog, things, options));
}

test('a label shows the name as text, and the path', async () => {
  expect(await printLabels('<b>Saw', 1)).toEqual(['&lt;b&gt;Saw Garage']);
});

test('labels continue on a new sheet after a part-used one', async () => {
  expect(await printLabels('Saw', 3, 21)).toEqual([
    'Saw Garage',
    'Saw Garage Saw Garage',
  ]);
});

test('more than 1,000 labels are refused', async () => {
  await expect(printLabels('Saw', 1001)).rejects.toThrow(
    'Print up to 1,000 labels at a time',
  );
});
