import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/support/renderApp';

const GPS_BUTTON = 'Save current GPS position';
const POSITION_TEXT = '47.6600, −122.3300 · ±8 m';

async function openEditor() {
  const app = await renderApp({ route: ['ThingEditor'] });
  await screen.findByRole('button', { name: GPS_BUTTON });
  return app;
}

test('asks for no position before the tap', async () => {
  const { services } = await openEditor();

  expect(services.geolocation.requestCount).toBe(0);
});

test('saves the coordinates when the address is unavailable', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Canoe');

  await pressControl(GPS_BUTTON);
  await screen.findByText(POSITION_TEXT);
  await pressControl('Save');

  await screen.findByRole('heading', { name: 'Location' });
  expect(screen.getByText(POSITION_TEXT)).toBeOnTheScreen();
});

test('clears the position', async () => {
  await openEditor();
  await pressControl(GPS_BUTTON);

  await pressControl('Clear position');

  expect(screen.queryByText(POSITION_TEXT)).toBeNull();
});

test('offers the system settings when access is denied', async () => {
  const { services } = await openEditor();
  services.geolocation.status = 'denied';

  await pressControl(GPS_BUTTON);
  await pressControl('Open Settings');

  expect(services.links.openedUrls).toEqual(['app-settings:']);
});

test('keeps the earlier position when a new fix fails', async () => {
  const { services } = await openEditor();
  await pressControl(GPS_BUTTON);
  await screen.findByText(POSITION_TEXT);
  services.geolocation.status = 'failed';

  await pressControl(GPS_BUTTON);

  await screen.findByText("Couldn't get a position.");
  expect(screen.getByText(POSITION_TEXT)).toBeOnTheScreen();
});
