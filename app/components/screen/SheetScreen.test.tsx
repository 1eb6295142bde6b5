import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';

import { ServicesContext } from '@app/services/useServices';
import { createTestServices } from '@test/support/createTestServices';
import { createThemeWrapper } from '@test/support/createThemeWrapper';
import { createTestInventory } from '@test/support/testInventory';

import { SheetScreen } from './SheetScreen';

test('the root is a scroll view, as an iOS form sheet requires', async () => {
  render(
    <ServicesContext value={createTestServices(await createTestInventory())}>
      <NavigationContainer>
        <SheetScreen title="Scan">{null}</SheetScreen>
      </NavigationContainer>
    </ServicesContext>,
    { wrapper: createThemeWrapper('ios') },
  );

  expect(screen.root.type).toBe('RCTScrollView');
});
