import { type ReactElement, type ReactNode, useMemo } from 'react';

import { PALETTES } from '@data/design/palette';
import { COLORS } from '@data/design/tokens';

import type { Theme } from './createTheme';
import { ThemeContext, useTheme } from './useTheme';

/** Gives the dark colors to controls on the black ground of a photo or the camera. */
export function DarkTheme({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const darkTheme = useMemo<Theme>(
    () => ({
      ...theme,
      colorScheme: 'dark',
      colors: COLORS.dark,
      palette: PALETTES.dark,
    }),
    [theme],
  );
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}
