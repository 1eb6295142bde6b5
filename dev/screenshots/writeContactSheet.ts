import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

import { getScreenshotPath } from './captureFlow';
import { VARIANTS } from './variants';

const GAP = 16;
const CAPTION_HEIGHT = 44;

/** Puts a scene's screenshots side by side, including those of earlier runs. */
export async function writeContactSheet(
  outputDirectory: string,
  sceneName: string,
): Promise<void> {
  const overlays: OverlayOptions[] = [];
  let width = GAP;
  let height = 0;
  for (const { name, viewport } of VARIANTS) {
    const input = getScreenshotPath(outputDirectory, sceneName, name);
    if (existsSync(input)) {
      const caption = {
        text: `<b>${sceneName}</b>\n${name}`,
        font: 'sans 15',
        rgba: true,
      };
      overlays.push(
        { input: { text: caption }, left: width, top: 6 },
        { input, left: width, top: CAPTION_HEIGHT },
      );
      width += viewport.width + GAP;
      height = Math.max(height, CAPTION_HEIGHT + viewport.height + GAP);
    }
  }
  if (overlays.length > 0) {
    const sheetDirectory = path.join(outputDirectory, 'sheets');
    await mkdir(sheetDirectory, { recursive: true });
    await sharp({
      create: { width, height, channels: 3, background: '#B9BBB4' },
    })
      .composite(overlays)
      .jpeg({ quality: 88 })
      .toFile(path.join(sheetDirectory, `${sceneName}.jpg`));
  }
}
