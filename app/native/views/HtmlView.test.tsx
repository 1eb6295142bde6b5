import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

beforeEach(() => {
  render(<HtmlView html="<svg></svg>" accessibilityLabel="Map of Berlin" />);
});

test('is one labelled image that takes no touches', () => {
  expect(screen.getByRole('image', { name: 'Map of Berlin' })).toHaveProp(
    'pointerEvents',
    'none',
  );
});

test('runs no scripts', () => {
  expect(screen.UNSAFE_getByType(WebView).props.javaScriptEnabled).toBe(false);
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
])('loading %s is allowed: %p', (url, expected) => {
  expect(
    screen
      .UNSAFE_getByType(WebView)
      .props.onShouldStartLoadWithRequest({ url }),
  ).toBe(expected);
});
