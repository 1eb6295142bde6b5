import { screen } from '@testing-library/react-native';

import { createTestServices } from '@test/support/createTestServices';
import { pressControl, renderApp } from '@test/support/renderApp';
import { renderSignedInApp } from '@test/support/renderSignedInApp';
import { createTestInventory } from '@test/support/testInventory';

test("shows the store's prices with the annual package selected", async () => {
  await renderApp({ route: ['Plans'] });

  expect(
    await screen.findByRole('radio', { name: 'Annual, $24.99 a year' }),
  ).toBeChecked();
  expect(screen.getByText('Save 30%')).toBeOnTheScreen();
});

test('states the renewal terms of the selected package', async () => {
  await renderApp({ route: ['Plans'] });

  await pressControl('Monthly, $2.99 a month', 'radio');

  expect(
    screen.getByText('Renews automatically at $2.99 a month until you cancel.'),
  ).toBeOnTheScreen();
});

test.each(['Sign in to get Plus', 'Restore purchases'])(
  '"%s" asks a guest to sign in first',
  async label => {
    const { navigation } = await renderApp({ route: ['Plans'] });

    await pressControl(label);

    expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
  },
);

test('Retry loads the packages once the store is reachable', async () => {
  const inventory = await createTestInventory();
  const services = createTestServices(inventory);
  services.billing.outcome = 'unreachable';
  await renderApp({ inventory, services, route: ['Plans'] });
  await screen.findByText('Can’t reach the store');
  services.billing.outcome = 'succeeds';

  await pressControl('Retry');

  expect(await screen.findByText('Annual')).toBeOnTheScreen();
});

test("Terms opens the server's page", async () => {
  const { services } = await renderApp({ route: ['Plans'] });

  await pressControl('Terms');

  expect(services.links.openedUrls).toEqual([
    `${services.config.apiUrl}/terms`,
  ]);
});

test('disables Get Plus while a purchase awaits the server', async () => {
  await renderSignedInApp({ route: ['Plans'] });

  await pressControl(/^Get Plus/);

  await screen.findByText('Your purchase went through');
  expect(screen.getByRole('button', { name: /^Get Plus/ })).toBeDisabled();
});

test('buys no second package while an earlier purchase is uncredited', async () => {
  const { services } = await renderSignedInApp({ route: ['Plans'] });
  await services.billing.purchase('holdall.plus.monthly', 'sam');

  await pressControl(/^Get Plus/);

  await screen.findByText('Your purchase went through');
  expect(services.billing.getPurchase()?.productId).toBe(
    'holdall.plus.monthly',
  );
});
