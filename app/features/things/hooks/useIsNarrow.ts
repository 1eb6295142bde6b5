import { useWindowDimensions } from 'react-native';

import { useTheme } from '@app/theme/useTheme';

const NARROW_WIDTH = 350;

/** Whether the window is narrow for its text size, so that secondary content must give way. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useTheme().fontScale < NARROW_WIDTH;
}
