import { useWindowDimensions } from 'react-native';
import { mdiBattery80, mdiSignalCellular3, mdiWifiStrength4 } from '@mdi/js';
import type { ReactElement } from 'react';

import { SAFE_AREA_INSETS } from './insets';

const PIXEL_RATIO = 3;
const ICON_SIZE = 18;
const ICON_PATHS = [mdiSignalCellular3, mdiWifiStrength4, mdiBattery80];

function drawMask(
  platform: 'ios' | 'android',
  width: number,
  height: number,
): string {
  const canvas = document.createElement('canvas');
  canvas.width = width * PIXEL_RATIO;
  canvas.height = height * PIXEL_RATIO;
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const centerY = SAFE_AREA_INSETS[platform].top / 2 + 3;
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.font =
    platform === 'ios'
      ? '600 16px "Inter Variable"'
      : '500 14px "Roboto Variable"';
  context.textBaseline = 'middle';
  context.fillText('10:24', platform === 'ios' ? 36 : 24, centerY + 1);
  context.roundRect(width / 2 - 67, height - 13, 134, 5, 3);
  context.fill();
  context.translate(width - 92, centerY - ICON_SIZE / 2);
  context.scale(ICON_SIZE / 24, ICON_SIZE / 24);
  for (const iconPath of ICON_PATHS) {
    context.fill(new Path2D(iconPath));
    context.translate(29, 0);
  }
  return canvas.toDataURL();
}

/** The status bar and the home indicator, as a mask that contrasts with what is beneath it. */
export function SystemBars({
  platform,
}: {
  platform: 'ios' | 'android';
}): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <div
      className="system-bars"
      style={{ maskImage: `url(${drawMask(platform, width, height)})` }}
    />
  );
}
