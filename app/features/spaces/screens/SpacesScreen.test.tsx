import { screen } from '@testing-library/react-native';

import { createGarage } from '@test/support/garage';
import { pressControl, pressTab, renderApp } from '@test/support/renderApp';
import { addThing } from '@test/support/testInventory';

test('without spaces it offers to add one', async () => {
  const { navigation } = await renderApp();
  await pressTab('Spaces');

  await pressControl('Add a space');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ThingEditor',
    params: { kind: 'space' },
  });
});

test('a nested space expands to show its containers', async () => {
  await renderApp(await createGarage());
  await pressTab('Spaces');
  expect(screen.queryByRole('button', { name: 'Box A, 1 Thing' })).toBeNull();

  await pressControl('Expand Garage');

  expect(
    screen.getByRole('button', { name: 'Box A, 1 Thing' }),
  ).toBeOnTheScreen();
});

test('a top-level space collapses', async () => {
  await renderApp(await createGarage());
  await pressTab('Spaces');

  await pressControl('Collapse House');

  expect(screen.queryByRole('button', { name: 'Garage, 3 Things' })).toBeNull();
});

test('lists the Things that are not in a space', async () => {
  const { inventory } = await createGarage();
  await addThing(inventory, 'Scooter');
  await renderApp({ inventory });
  await pressTab('Spaces');

  await pressControl('Not in a space, 1 Thing');

  expect(
    await screen.findByRole('button', { name: 'Scooter, Item' }),
  ).toBeOnTheScreen();
});
