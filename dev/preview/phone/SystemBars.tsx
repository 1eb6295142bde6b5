import type { ReactElement } from 'react';
import { mdiBattery80, mdiSignalCellular3, mdiWifiStrength4 } from '@mdi/js';

import { COLORS, type ColorScheme } from '@data/design/tokens';

import { SAFE_AREA_INSETS } from './insets';
import { useBarStyle } from './statusBar';

const ICON_PATHS = [mdiSignalCellular3, mdiWifiStrength4, mdiBattery80];

/** The status bar, in the style that the app asks for, and the home indicator. */
export function SystemBars({
  platform,
  colorScheme,
}: {
  platform: 'ios' | 'android';
  colorScheme: ColorScheme;
}): ReactElement {
  const color = useBarStyle() === 'light-content' ? 'white' : 'black';
  return (
    <div aria-hidden>
      <div
        className="status-bar"
        style={{ color, height: SAFE_AREA_INSETS[platform].top }}
      >
        <time>10:24</time>
        {ICON_PATHS.map(iconPath => (
          <svg key={iconPath} viewBox="0 0 24 24">
            <path d={iconPath} />
          </svg>
        ))}
      </div>
      <div
        className="home-indicator"
        style={{ background: COLORS[colorScheme].text }}
      />
    </div>
  );
}
