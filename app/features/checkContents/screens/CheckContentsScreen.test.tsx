import { act, screen, waitFor } from '@testing-library/react-native';

import { createThingUrl } from '@data/tags/thingLinks';
import { createGarage } from '@test/support/garage';
import { pressControl, renderApp } from '@test/support/renderApp';

async function checkContents(name: 'garage' | 'box') {
  const fixture = await createGarage();
  const { services, navigation } = await renderApp({
    inventory: fixture.inventory,
    route: ['CheckContents', { thingId: fixture[name].id }],
  });

  async function scanLabel(thing: { id: string }) {
    await pressControl('Scan tags or labels');
    await pressControl('QR label', 'radio');
    await screen.findByText('Point the camera at a label.');
    await act(async () =>
      services.camera.showCode(createThingUrl(thing.id, null)),
    );
  }

  return { ...fixture, navigation, scanLabel };
}

test('the Missing list leaves out a ticked Thing', async () => {
  await checkContents('garage');
  await pressControl('Bike', 'checkbox');

  await pressControl('Missing (1)', 'radio');

  expect(screen.getAllByRole('checkbox', { name: /^(Bike|Box A)/ })).toEqual([
    screen.getByRole('checkbox', { name: /^Box A/ }),
  ]);
});

test('a scanned label ticks its Thing', async () => {
  const { bike, scanLabel } = await checkContents('garage');

  await scanLabel(bike);

  expect(screen.getByRole('checkbox', { name: 'Bike' })).toBeChecked();
});

test('a scanned, mislocated Thing is moved here with one tap', async () => {
  const { bike, scanLabel, getPath } = await checkContents('box');
  await scanLabel(bike);

  await pressControl('Move Bike here');

  await waitFor(() =>
    expect(getPath(bike)).toBe('House › Garage › Box A › Bike'),
  );
});

test('a Thing from a nested container is not mislocated', async () => {
  const { drill, scanLabel } = await checkContents('garage');

  await scanLabel(drill);

  expect(
    screen.getByText('“Drill” belongs in House › Garage › Box A.'),
  ).toBeOnTheScreen();
});

test('Done asks before finishing with Things missing', async () => {
  await checkContents('garage');

  await pressControl('Done');

  expect(await screen.findByText('2 Things are missing')).toBeOnTheScreen();
});

test('Done closes at once when everything is found', async () => {
  const { navigation } = await checkContents('box');
  await pressControl('Drill', 'checkbox');

  await pressControl('Done');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Home'));
});
