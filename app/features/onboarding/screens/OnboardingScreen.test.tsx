import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/support/renderApp';

const FIRST_LAUNCH = { preferences: { hasFinishedOnboarding: false } };

test('has a panel each for recording, organizing and tagging', async () => {
  await renderApp(FIRST_LAUNCH);

  for (const name of [/^Record/, /^Organize/, /^Tag/]) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test.each([
  ['Start without account', 'Home'],
  ['Sign in', 'SignIn'],
])('"%s" finishes onboarding and opens %s', async (buttonName, routeName) => {
  const { navigation, store } = await renderApp(FIRST_LAUNCH);

  await pressControl(buttonName);

  expect(navigation.getCurrentRoute()?.name).toBe(routeName);
  expect(store.getState().preferences.hasFinishedOnboarding).toBe(true);
});
