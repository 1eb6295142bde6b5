import type { Page } from '@playwright/test';

import type { Platform } from './Scene';

export interface Variant {
  name: string;
  platform: Platform;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
}

const HEIGHTS_BY_WIDTH = {
  320: 640,
  360: 740,
  390: 844,
  430: 932,
  1440: 900,
  2560: 1440,
};

function createVariant(
  platform: Platform,
  colorScheme: Variant['colorScheme'],
  width: keyof typeof HEIGHTS_BY_WIDTH,
  fontScale = 1,
): Variant {
  const suffix = fontScale === 1 ? '' : `-text${fontScale * 100}`;
  return {
    name: `${platform}-${colorScheme}-${width}${suffix}`,
    platform,
    colorScheme,
    viewport: { width, height: HEIGHTS_BY_WIDTH[width] },
    fontScale,
  };
}

/** Steps run in their platform's first variant. */
export const VARIANTS = [
  createVariant('ios', 'light', 390),
  createVariant('ios', 'dark', 430),
  createVariant('ios', 'light', 320, 2),
  createVariant('android', 'light', 390),
  createVariant('android', 'dark', 320),
  createVariant('android', 'dark', 430, 2),
  createVariant('web', 'light', 1440),
  createVariant('web', 'dark', 1440),
  createVariant('web', 'light', 2560),
  createVariant('web', 'light', 360),
];

export function getBaseVariant(platform: Platform): Variant {
  return VARIANTS.find(variant => variant.platform === platform) as Variant;
}

/** Switches the open page to `variant`, without a reload. */
export async function applyVariant(
  page: Page,
  variant: Variant,
): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  if (variant.platform !== 'web') {
    await page.evaluate(
      fontScale => window.preview.setFontScale(fontScale),
      variant.fontScale,
    );
  }
}
