import { render, screen } from '@testing-library/react-native';

import { createThemeWrapper } from '@test/support/createThemeWrapper';

import { SheetScreen } from './SheetScreen';

test('the root is a scroll view, as an iOS form sheet requires', () => {
  render(<SheetScreen title="Scan">{null}</SheetScreen>, {
    wrapper: createThemeWrapper('ios'),
  });

  expect(screen.root.type).toBe('RCTScrollView');
});
