import { screen, waitFor } from '@testing-library/react-native';

import { createDueMower } from '@test/support/maintenance';
import { pressControl, renderApp } from '@test/support/renderApp';
import { addEntry } from '@test/support/testInventory';

test('the Overdue banner logs its job, and then goes away', async () => {
  const { inventory, thingId } = await createDueMower(-6);
  await renderApp({ inventory, route: ['ThingDetail', { thingId }] });

  await pressControl('Overdue · 6 days. Oil change');
  await pressControl('Save');

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /^Oil change/ })).toHaveLength(
      2,
    ),
  );
  await waitFor(() => expect(screen.queryByText(/^Overdue/)).toBeNull());
});

test('a long log starts with its newest five entries and shows the rest on request', async () => {
  const { inventory, thingId } = await createDueMower(5);
  for (const year of [2001, 2002, 2003, 2004, 2005]) {
    await addEntry(inventory, thingId, {
      title: `Service ${year}`,
      date: `${year}-01-01`,
    });
  }
  await renderApp({ inventory, route: ['ThingDetail', { thingId }] });
  await screen.findByText('Service 2002');
  expect(screen.queryByText('Service 2001')).toBeNull();

  await pressControl('Show older entries (1)');

  expect(screen.getByText('Service 2001')).toBeOnTheScreen();
});
