import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/support/renderApp';

async function submitEmail(email: string) {
  await renderApp({ route: ['SignIn'] });
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressControl('Send code');
}

test('an invalid address is reported beside its field', async () => {
  await submitEmail('not an address');

  expect(
    await screen.findByText('Enter a valid email address'),
  ).toBeOnTheScreen();
});

test('an unreachable server is reported, and the address stays', async () => {
  await submitEmail('owner@example.com');

  expect(await screen.findByText(/^Can’t reach Holdall/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'owner@example.com',
  );
});
