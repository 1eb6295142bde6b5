import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateSyncState } from '@data/sync/syncSlice';
import { deleteThings } from '@data/things/deleteThings';
import { addToDate, getToday } from '@data/values/calendarDate';
import { createGarage } from '@test/support/garage';
import { addManyThings } from '@test/support/manyThings';
import { pressControl, renderApp } from '@test/support/renderApp';
import {
  addEntry,
  addThing,
  createTestInventory,
  removeThingLimit,
} from '@test/support/testInventory';

/** Returns the listed names of the garage's Things, in their order. */
function getListedNames() {
  return screen
    .queryAllByText(/^(House|Garage|Box A|Bike|Drill)$/)
    .map(text => text.props.children);
}

function enterQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search Things'), query);
}

test('an empty inventory offers to add a Thing', async () => {
  const { navigation } = await renderApp();

  await pressControl('Add a Thing');

  expect(navigation.getCurrentRoute()?.name).toBe('ThingEditor');
});

test('an account is not called empty during its first sync', async () => {
  const { store } = await renderApp();

  act(() => {
    store.dispatch(updateSyncState({ status: 'syncing', lastSyncAt: null }));
  });

  expect(screen.getByText('Loading your Things…')).toBeOnTheScreen();
  expect(screen.queryByText('No Things yet')).toBeNull();
});

test('shows the plan usage only while the plan has a limit', async () => {
  const { inventory } = await renderApp(await createGarage());
  expect(screen.getByText('5 / 50')).toBeOnTheScreen();

  await act(() => removeThingLimit(inventory));

  expect(screen.queryByText(/\/ 50/)).toBeNull();
});

test('a search result shows the text that matched', async () => {
  const inventory = await createTestInventory();
  await addThing(inventory, 'Clock', { notes: 'oil every spring' });
  await renderApp({ inventory });

  enterQuery('SPRING');

  expect(await screen.findByText('Notes: oil every spring')).toBeOnTheScreen();
});

test('a search without results can be cleared', async () => {
  await renderApp(await createGarage());
  enterQuery('kayak');
  expect(screen.getByText("Nothing matches 'kayak'")).toBeOnTheScreen();

  await pressControl('Clear search');

  expect(getListedNames()).toContain('Drill');
});

test('filters by kind', async () => {
  await renderApp(await createGarage());

  await pressControl('Kind');
  await pressControl('Container', 'menuitem');

  expect(getListedNames()).toEqual(['Box A']);
});

test('the space filter includes nested Things', async () => {
  await renderApp(await createGarage());

  await pressControl('Space');
  await pressControl('House › Garage', 'menuitem');

  expect(getListedNames().sort()).toEqual(['Bike', 'Box A', 'Drill']);
});

test('the space filter turns off when its space is deleted', async () => {
  const { inventory, garage } = await createGarage();
  await renderApp({ inventory });
  await pressControl('Space');
  await pressControl('House › Garage', 'menuitem');

  await act(() => deleteThings(inventory, [garage.id], 'topLevel'));

  expect(getListedNames()).toContain('House');
});

test('filters without results can be cleared', async () => {
  await renderApp(await createGarage());
  await pressControl('Tag linked', 'checkbox');

  await pressControl('Clear filters');

  expect(getListedNames()).toContain('Drill');
});

test('remembers the chosen order', async () => {
  const { store } = await renderApp(await createGarage());

  await pressControl('Sort: Recently updated');
  await pressControl('Name', 'menuitem');

  expect(store.getState().preferences.sort).toBe('name');
});

test('remembers the compact view', async () => {
  const { store, services } = await renderApp(await createGarage());

  await pressControl(
    'Compact list',
    services.platform === 'ios' ? 'radio' : 'button',
  );

  expect(store.getState().preferences.listView).toBe('compact');
});

test.each(['cards', 'compact'] as const)(
  'the %s view marks an overdue Thing',
  async listView => {
    const { inventory, bike } = await createGarage();
    await addEntry(inventory, bike.id, {
      nextDue: addToDate(getToday(), -1, 'day'),
    });

    await renderApp({ inventory, preferences: { listView } });

    expect(
      screen.getByRole('button', { name: /^Bike, .*Overdue$/ }),
    ).toBeOnTheScreen();
  },
);

test('a large inventory renders few rows', async () => {
  const inventory = await createTestInventory();
  await addManyThings(inventory, 1000);

  await renderApp({ inventory });

  expect(screen.getAllByText(/^Thing \d+$/).length).toBeLessThan(50);
});

test('the number of queries does not grow with the inventory', async () => {
  async function countQueries(thingCount: number) {
    const inventory = await createTestInventory();
    await addManyThings(inventory, thingCount);
    const query = jest.spyOn(inventory.database, 'query');
    await renderApp({ inventory });
    await screen.findAllByText(/^Thing \d+$/);
    screen.unmount();
    return query.mock.calls.length;
  }

  expect(await countQueries(1000)).toBe(await countQueries(1));
});
