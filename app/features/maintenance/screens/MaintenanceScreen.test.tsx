import { screen, waitFor } from '@testing-library/react-native';

import { createDueMower, getDateFromToday } from '@test/support/maintenance';
import { pressControl, pressTab, renderApp } from '@test/support/renderApp';
import {
  addEntry,
  addThing,
  createTestInventory,
} from '@test/support/testInventory';

test('an empty schedule leads to a first entry', async () => {
  const inventory = await createTestInventory();
  await addThing(inventory, 'Mower');
  await renderApp({ inventory });
  await pressTab('Maintenance');

  await pressControl('Add entry');
  await pressControl(/^Mower/);

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

test('the tab counts the overdue jobs', async () => {
  const { inventory } = await createDueMower(-3);

  await renderApp({ inventory });

  expect(
    await screen.findByRole('tab', { name: 'Maintenance, 1 overdue' }),
  ).toBeOnTheScreen();
});

test('Log and Save record a repeated job and move its due date', async () => {
  const { inventory, thingId } = await createDueMower(-3, {
    repeatInterval: { count: 2, unit: 'week' },
  });
  await renderApp({ inventory });
  await pressTab('Maintenance');

  await pressControl('Log Oil change');
  await pressControl('Save');

  expect(await screen.findByText('1 upcoming')).toBeOnTheScreen();
  expect(inventory.catalog.getThing(thingId)?.nextDue).toBe(
    getDateFromToday(14),
  );
});

test('an older overdue job with a different title stays overdue', async () => {
  const { inventory, thingId } = await createDueMower(-3);
  await addEntry(inventory, thingId, {
    title: 'Sharpen',
    date: '2020-01-01',
    nextDue: '2021-01-01',
  });
  await renderApp({ inventory });
  await pressTab('Maintenance');

  await pressControl('Log Oil change');
  await pressControl('Save');

  expect(await screen.findByText('1 overdue')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log Sharpen' })).toBeOnTheScreen();
});

test('a schedule with jobs starts an entry for a chosen Thing', async () => {
  const { inventory } = await createDueMower(-3);
  const drill = await addThing(inventory, 'Drill');
  const { navigation } = await renderApp({ inventory });
  await pressTab('Maintenance');

  await pressControl('Add entry');
  await pressControl(/^Drill/);

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'EntryEditor',
      params: { thingId: drill.id },
    }),
  );
});

test('an ending warranty opens its Thing', async () => {
  const inventory = await createTestInventory();
  const drill = await addThing(inventory, 'Drill', {
    warrantyEndDate: getDateFromToday(10),
  });
  const { navigation } = await renderApp({ inventory });
  await pressTab('Maintenance');

  await pressControl(/^Drill, Warranty ends/);

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.params).toEqual({ thingId: drill.id }),
  );
});
