import { screen, waitFor } from '@testing-library/react-native';

import { typeText } from '@test/support/editor';
import { createGarage } from '@test/support/garage';
import { pressControl, renderApp } from '@test/support/renderApp';

type Garage = Awaited<ReturnType<typeof createGarage>>;

async function openMove(
  ...names: ('garage' | 'bike' | 'drill')[]
): Promise<Garage> {
  const garage = await createGarage();
  const thingIds = names.map(name => garage[name].id);
  await renderApp({
    inventory: garage.inventory,
    route: ['MoveThings', { thingIds }],
  });
  return garage;
}

test('moves several Things to the chosen parent', async () => {
  const { bike, drill, getPath } = await openMove('bike', 'drill');
  await pressControl(/^House,/, 'radio');

  await pressControl('Done');

  expect(await screen.findByText('Moved 2 Things to House')).toBeOnTheScreen();
  expect([bike, drill].map(getPath)).toEqual(['House › Bike', 'House › Drill']);
});

test('Undo puts a Thing back', async () => {
  const { bike, getPath } = await openMove('bike');
  await pressControl(/^Top level/, 'radio');
  await pressControl('Done');

  await pressControl('Undo');

  await waitFor(() => expect(getPath(bike)).toBe('House › Garage › Bike'));
});

test("refuses a Thing's own container, and keeps the selection", async () => {
  await openMove('garage');

  await pressControl(/^Box A,/, 'radio');

  expect(screen.getByText("Can't put a Thing inside itself")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^House,/ })).toBeChecked();
});

test('needs a choice when the Things have different parents', async () => {
  await openMove('bike', 'drill');

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('search leaves the matching parents', async () => {
  await openMove('bike');

  await typeText('Search spaces and containers', 'BOX');

  expect(screen.getByRole('radio', { name: /^Box A,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^Garage,/ })).toBeNull();
});

test('a new space becomes the selection', async () => {
  await openMove('bike');
  await pressControl('New space');
  await typeText('Name', 'Shed');

  await pressControl('Save');

  expect(
    await screen.findByRole('radio', { name: /^Shed,/, checked: true }),
  ).toBeOnTheScreen();
});
