import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteThings } from '@data/things/deleteThings';
import { createGarage } from '@test/support/garage';
import { pressControl, renderApp } from '@test/support/renderApp';

async function selectBikeAndDrill() {
  const garage = await createGarage();
  const app = await renderApp(garage);
  fireEvent(screen.getByRole('button', { name: /^Bike,/ }), 'longPress');
  await pressControl(/^Drill,/, 'checkbox');
  return { ...garage, ...app };
}

test('deletes the selection, and Undo restores all of it', async () => {
  const { inventory } = await selectBikeAndDrill();
  await pressControl('Delete');
  await screen.findByText('Delete 2 Things?');
  await pressControl('Delete');
  await waitFor(() => expect(inventory.catalog.thingCount).toBe(3));

  await pressControl('Undo');

  await waitFor(() => expect(inventory.catalog.thingCount).toBe(5));
});

test.each([
  ['Move', 'MoveThings'],
  ['Labels', 'Labels'],
  ['Report', 'InsuranceReport'],
  ['CSV', 'ExportCsv'],
])('%s opens %s with the selection', async (label, routeName) => {
  const { navigation, bike, drill } = await selectBikeAndDrill();

  await pressControl(label);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: routeName,
    params: { thingIds: [bike.id, drill.id] },
  });
});

test('Select all adds only the search results', async () => {
  await selectBikeAndDrill();
  fireEvent.changeText(screen.getByLabelText('Search Things'), 'box');

  await pressControl('Select all');

  expect(screen.getByText('3 selected')).toBeOnTheScreen();
});

test('a Thing that is deleted elsewhere leaves the selection', async () => {
  const { inventory, bike } = await selectBikeAndDrill();

  await act(() => deleteThings(inventory, [bike.id], 'parent'));

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('the actions are disabled while nothing is selected', async () => {
  await renderApp(await createGarage());

  await pressControl('More actions');
  await pressControl('Select Things', 'menuitem');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});
