import { fireEvent, screen } from '@testing-library/react-native';

import { loadPreferences } from '@app/redux/persistence';
import { pressControl, pressTab, renderApp } from '@test/support/renderApp';

test('stores the chosen default view', async () => {
  const { services } = await renderApp();
  await pressTab('Settings');

  await pressControl('Default view, Cards');
  await pressControl(/^Compact/, 'radio');

  const preferences = await loadPreferences(services.preferenceStorage, 'USD');
  expect(preferences.listView).toBe('compact');
});

test('finds a currency by its name and selects it', async () => {
  await renderApp();
  await pressTab('Settings');
  await pressControl('Currency, USD');

  fireEvent.changeText(screen.getByLabelText('Search currencies'), 'yen');
  await pressControl('Yen, JPY', 'radio');

  expect(
    await screen.findByRole('button', { name: 'Currency, JPY' }),
  ).toBeOnTheScreen();
});

test('keeps the currency when the picker is cancelled', async () => {
  const { store } = await renderApp({ preferences: { currency: 'EUR' } });
  await pressTab('Settings');
  await pressControl('Currency, EUR');

  await pressControl('Cancel');

  expect(store.getState().preferences.currency).toBe('EUR');
});

test('About leads to the text of a license', async () => {
  await renderApp();
  await pressTab('Settings');

  await pressControl('About');
  await pressControl('Open-source licenses');
  await pressControl('react, MIT');

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
