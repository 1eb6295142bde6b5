import type { EdgeInsets } from 'react-native-safe-area-context';

export const SAFE_AREA_INSETS: Record<'ios' | 'android', EdgeInsets> = {
  ios: { top: 50, bottom: 30, left: 0, right: 0 },
  android: { top: 40, bottom: 24, left: 0, right: 0 },
};
