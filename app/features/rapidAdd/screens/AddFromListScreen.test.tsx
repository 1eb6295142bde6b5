import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createInventoryOfSize,
  typeText,
  waitForThing,
} from '@test/support/editor';
import { createGarage } from '@test/support/garage';
import { pressControl, renderApp } from '@test/support/renderApp';

const FIELD_LABEL = 'Names, one a line';

test('each line becomes an item in the parent', async () => {
  const { inventory, box, getPath } = await createGarage();
  await renderApp({ inventory, route: ['AddFromList', { parentId: box.id }] });
  await typeText(FIELD_LABEL, 'Saw\n\nFile\n');

  await pressControl('Add');

  expect(await screen.findByText('Added 2 Things')).toBeOnTheScreen();
  expect(getPath(await waitForThing(inventory, 'File'))).toBe(
    'House › Garage › Box A › File',
  );
});

test('at the Thing limit, the names that do not fit stay in the field', async () => {
  const inventory = await createInventoryOfSize(48);
  const { navigation } = await renderApp({
    inventory,
    route: ['AddFromList', { parentId: null }],
  });
  await typeText(FIELD_LABEL, 'Saw\nFile\nAwl\nVise');
  await pressControl('Add');
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Plans'));
  await act(async () => navigation.goBack());

  await pressControl('Add the first 2');

  await waitFor(() =>
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Awl\nVise'),
  );
  expect(inventory.catalog.thingCount).toBe(50);
});
