import type { ReactElement, ReactNode } from 'react';
import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '@app/services/useServices';
import type { ColorScheme } from '@data/design/tokens';

import { createPaperTheme } from './createPaperTheme';
import { createTheme } from './createTheme';
import { ThemeContext } from './useTheme';

interface ThemeOverrides {
  colorScheme?: ColorScheme;
  fontScale?: number;
}

/** Lets an entry point replace the system's appearance settings. */
export const ThemeOverridesContext = createContext<ThemeOverrides>({});

const PAPER_SETTINGS = {
  icon: ({
    name,
    color,
    size,
  }: {
    name: string;
    color?: string;
    size: number;
  }) => (
    <MaterialDesignIcons
      aria-hidden
      name={name as MaterialDesignIconsIconName}
      color={color}
      size={size}
    />
  ),
};

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { platform } = useServices();
  const overrides = useContext(ThemeOverridesContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemFontScale = useWindowDimensions().fontScale;
  const colorScheme = overrides.colorScheme ?? systemScheme;
  const extraFontScale = overrides.fontScale ?? 1;

  const theme = useMemo(
    () =>
      createTheme({ platform, colorScheme, systemFontScale, extraFontScale }),
    [platform, colorScheme, systemFontScale, extraFontScale],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
