import { act, screen, waitFor } from '@testing-library/react-native';

import { createThingUrl } from '@data/tags/thingLinks';
import { createGarage } from '@test/support/garage';
import { press, renderApp } from '@test/support/renderApp';

async function checkContents(name: 'garage' | 'box') {
  const fixture = await createGarage();
  const { services, navigation } = await renderApp({
    inventory: fixture.inventory,
    route: ['CheckContents', { thingId: fixture[name].id }],
  });

  async function scanLabel(thing: { id: string }) {
    await press('Scan tags or labels');
    await press('QR label', 'radio');
    await screen.findByText('Point the camera at a label.');
    await act(async () =>
      services.camera.showCode(createThingUrl(thing.id, null)),
    );
  }

  return { ...fixture, navigation, scanLabel };
}

test('the Missing list leaves out a ticked Thing', async () => {
  await checkContents('garage');
  await press('Bike', 'checkbox');

  await press('Missing (1)', 'radio');

  expect(screen.getAllByRole('checkbox', { name: /^(Bike|Box A)/ })).toEqual([
    screen.getByRole('checkbox', { name: /^Box A/ }),
  ]);
});

test('a scanned label ticks its Thing', async () => {
  const { bike, scanLabel } = await checkContents('garage');

  await scanLabel(bike);

  expect(screen.getByRole('checkbox', { name: 'Bike' })).toBeChecked();
});

test('a scanned stray moves in with one tap', async () => {
  const { bike, scanLabel, getPath } = await checkContents('box');
  await scanLabel(bike);

  await press('Move Bike here');

  await waitFor(() =>
    expect(getPath(bike)).toBe('House › Garage › Box A › Bike'),
  );
});

test('a Thing from a nested container is not a stray', async () => {
  const { drill, scanLabel } = await checkContents('garage');

  await scanLabel(drill);

  expect(
    screen.getByText('“Drill” belongs in House › Garage › Box A.'),
  ).toBeOnTheScreen();
});

test('Done asks before finishing with Things missing', async () => {
  await checkContents('garage');

  await press('Done');

  expect(await screen.findByText('2 Things are missing')).toBeOnTheScreen();
});

test('Done closes at once when everything is found', async () => {
  const { navigation } = await checkContents('box');
  await press('Drill', 'checkbox');

  await press('Done');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Home'));
});
