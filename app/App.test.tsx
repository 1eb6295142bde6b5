import { render, screen } from '@testing-library/react-native';

import { createTestServices } from '@test/support/createTestServices';
import { pressControl } from '@test/support/renderApp';
import { addThing, createTestInventory } from '@test/support/testInventory';

import { App } from './App';
import { PREFERENCES_KEY } from './redux/persistence';

async function createServices() {
  const inventory = await createTestInventory();
  await addThing(inventory, 'Drill');
  const services = createTestServices(inventory);
  await services.preferenceStorage.setItem(
    PREFERENCES_KEY,
    '{"hasFinishedOnboarding":true}',
  );
  return services;
}

function findDrill() {
  return screen.findByRole('button', { name: /^Drill/ });
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

test('a database that fails to open keeps its Things for the next attempt', async () => {
  const services = await createServices();
  jest
    .spyOn(services, 'openDatabase')
    .mockRejectedValueOnce(new Error('database is locked'));
  render(<App services={services} />);
  await screen.findByText('Couldn’t open your inventory');

  await pressControl('Try again');

  expect(await findDrill()).toBeOnTheScreen();
});

test('a failed clean-up does not stop the launch', async () => {
  const services = await createServices();
  jest.spyOn(services.files, 'listNames').mockRejectedValue(new Error('EIO'));

  render(<App services={services} />);

  expect(await findDrill()).toBeOnTheScreen();
});

test('a screen that throws can be tried again', async () => {
  const services = await createServices();
  const { Menu } = services.views;
  services.views.Menu = () => {
    throw new Error('render failed');
  };
  render(<App services={services} />);
  await screen.findByText('Something went wrong');
  services.views.Menu = Menu;

  await pressControl('Try again');

  expect(await findDrill()).toBeOnTheScreen();
});
