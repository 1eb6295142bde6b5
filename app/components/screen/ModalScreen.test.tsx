import { StatusBar } from 'react-native';
import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';

test('the status bar is light only above an iOS page sheet', async () => {
  const { services } = await renderApp({ route: ['ThingEditor'] });

  const topBar = screen.UNSAFE_getAllByType(StatusBar).at(-1);

  expect(topBar?.props.barStyle).toBe(
    services.platform === 'ios' ? 'light-content' : 'dark-content',
  );
});
