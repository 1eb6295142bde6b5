import { Text } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemeWrapper,
  WINDOW_INSETS,
} from '@test/support/createThemeWrapper';

import { ScreenInsets } from './ScreenInsets';

function TopInset() {
  return <Text>{useSafeAreaInsets().top}</Text>;
}

test.each([
  ['ios', 'modal', 0],
  ['ios', 'fullScreenModal', WINDOW_INSETS.top],
  ['android', 'modal', WINDOW_INSETS.top],
] as const)(
  'on %s a %s has a top inset of %i',
  (platform, presentation, expected) => {
    render(
      <ScreenInsets options={{ presentation }}>
        <TopInset />
      </ScreenInsets>,
      { wrapper: createThemeWrapper(platform) },
    );

    expect(screen.getByText(String(expected))).toBeOnTheScreen();
  },
);
