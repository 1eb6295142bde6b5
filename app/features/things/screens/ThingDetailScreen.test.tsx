import { StatusBar } from 'react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { addAttachments } from '@data/attachments/attachmentRepository';
import type { Inventory } from '@data/inventory/Inventory';
import { getStoredName } from '@data/records/attachment';
import { deleteThings } from '@data/things/deleteThings';
import { saveThing } from '@data/things/saveThing';
import { createTestServices } from '@test/support/createTestServices';
import { createGarage } from '@test/support/garage';
import { addManyThings } from '@test/support/manyThings';
import { pressControl, renderApp } from '@test/support/renderApp';
import {
  addThing,
  createPhotoDraft,
  createTestInventory,
} from '@test/support/testInventory';

function renderDetail(inventory: Inventory, thingId: string) {
  return renderApp({ inventory, route: ['ThingDetail', { thingId }] });
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

test('shows every recorded field', async () => {
  const { inventory } = await createGarage();
  const { id } = await addThing(inventory, 'Camera', {
    description: 'Rangefinder',
    notes: 'Remove the battery',
    serial: 'RF-1',
    value: '320',
    purchaseDate: '2024-03-01',
    details: [{ label: 'Lens', value: '40 mm' }],
  });

  await renderDetail(inventory, id);

  for (const text of [
    'Item · Rangefinder',
    'Remove the battery',
    'RF-1',
    '$320',
    'Mar 1, 2024',
    '40 mm',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('the breadcrumb opens a parent', async () => {
  const { inventory, drill } = await createGarage();
  await renderDetail(inventory, drill.id);

  await pressControl('Inside Garage');

  expect(await findHeading('Garage')).toBeOnTheScreen();
});

test('Contains shows a child that is added while it is open', async () => {
  const { inventory, box } = await createGarage();
  await renderDetail(inventory, box.id);

  await act(() =>
    addThing(inventory, 'Saw', { parentId: box.id, value: '32' }),
  );

  expect(
    await screen.findByRole('button', { name: 'Saw, $32' }),
  ).toBeOnTheScreen();
});

test('the full list of 1,000 children renders few rows', async () => {
  const { inventory, box } = await createGarage();
  await addManyThings(inventory, 999, box.id);
  await renderDetail(inventory, box.id);

  await pressControl('Show all 1,000 Things');

  expect(screen.getAllByText(/^Thing \d+$/).length).toBeLessThan(50);
});

test.each([
  ['Delete and move to Garage', 'House › Garage › Drill'],
  ['Delete and move to top level', 'Drill'],
])('"%s" keeps the child', async (choice, expectedPath) => {
  const { inventory, box, drill, getPath } = await createGarage();
  await renderDetail(inventory, box.id);

  await pressControl('Delete Thing');
  await pressControl(choice);

  await waitFor(() => expect(getPath(drill)).toBe(expectedPath));
});

test('cancelling the confirmation keeps the Thing', async () => {
  const { inventory, drill } = await createGarage();
  await renderDetail(inventory, drill.id);

  await pressControl('Delete Thing');
  await pressControl('Cancel');

  expect(inventory.catalog.getThing(drill.id)).toBeDefined();
});

test('Undo restores a deleted container with its contents', async () => {
  const { inventory, box, drill, getPath } = await createGarage();
  await renderDetail(inventory, box.id);
  await pressControl('Delete Thing');
  await pressControl('Delete and move to top level');

  await pressControl('Undo');

  await waitFor(() =>
    expect(getPath(drill)).toBe('House › Garage › Box A › Drill'),
  );
});

test('a deleted Thing can be restored', async () => {
  const { inventory, drill } = await createGarage();
  await deleteThings(inventory, [drill.id], 'parent');
  await renderDetail(inventory, drill.id);
  await findHeading('This Thing was deleted');

  await pressControl('Restore');

  expect(await findHeading('Drill')).toBeOnTheScreen();
});

test('explains an unknown id', async () => {
  await renderApp({ route: ['ThingDetail', { thingId: createUuid() }] });

  expect(await findHeading('This Thing isn’t here')).toBeOnTheScreen();
});

test('a photo opens in the viewer', async () => {
  const { inventory, drill } = await createGarage();
  await addAttachments(inventory, drill.id, [
    await createPhotoDraft(inventory),
    await createPhotoDraft(inventory),
  ]);
  await renderDetail(inventory, drill.id);

  await pressControl('Open photo 1 of 2');

  expect(
    await screen.findByRole('img', { name: 'Photo 1 of 2' }),
  ).toBeOnTheScreen();
});

test('the viewer shares the full photo', async () => {
  const { inventory, drill } = await createGarage();
  const photo = await createPhotoDraft(inventory);
  await addAttachments(inventory, drill.id, [photo]);
  const { services } = await renderDetail(inventory, drill.id);
  await pressControl('Open photo 1 of 1');

  await pressControl('Share photo');

  expect(services.sharing.sharedFiles).toEqual([
    {
      uri: inventory.files.getUri(getStoredName(photo)),
      fileName: 'photo.jpg',
      mime: 'image/jpeg',
    },
  ]);
});

test('a Thing without a photo leads to the photo buttons', async () => {
  const { inventory, drill } = await createGarage();
  await renderDetail(inventory, drill.id);

  await pressControl('Add a photo');

  expect(
    await screen.findByRole('button', { name: 'Library' }),
  ).toBeOnTheScreen();
});

test('shows when the Thing was added and last updated', async () => {
  let time = new Date(2026, 2, 1, 12).getTime();
  const inventory = await createTestInventory({ getTime: () => time });
  const thing = await addThing(inventory, 'Drill');
  time = new Date(2026, 4, 9, 12).getTime();
  await saveThing(inventory, {
    id: thing.id,
    fields: { ...thing, serial: 'D-1' },
  });

  await renderDetail(inventory, thing.id);

  expect(
    await screen.findByText('Added Mar 1, 2026 · Updated May 9, 2026'),
  ).toBeOnTheScreen();
});

test('the status bar is light on a dark photo', async () => {
  const { inventory, drill } = await createGarage();
  await addAttachments(inventory, drill.id, [
    await createPhotoDraft(inventory),
  ]);
  const services = createTestServices(inventory);
  services.imageAnalyzer.measureTopLuminance = async () => 0.1;

  await renderApp({
    inventory,
    services,
    route: ['ThingDetail', { thingId: drill.id }],
  });

  await waitFor(() =>
    expect(
      screen.UNSAFE_getAllByType(StatusBar).map(bar => bar.props.barStyle),
    ).toContain('light-content'),
  );
});
