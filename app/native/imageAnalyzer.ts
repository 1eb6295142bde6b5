import { Images, type RawPixelData } from 'react-native-nitro-image';

import type { ImageAnalyzer } from '@app/services/Device';

import { toPath } from './paths';

const SAMPLE_WIDTH = 32;
const SAMPLE_HEIGHT = 40;

/** The Rec. 709 luma coefficients. */
const CHANNEL_WEIGHTS: Record<string, number> = {
  R: 0.2126,
  G: 0.7152,
  B: 0.0722,
};

function calculateTopLuminance({
  buffer,
  width,
  height,
  pixelFormat,
}: RawPixelData): number {
  if (pixelFormat === 'unknown') {
    throw new Error('Cannot measure luminance: pixelFormat is unknown');
  }
  // The format's name lists a pixel's channels in byte order, such as BGRA.
  const channelCount = pixelFormat.length;
  const pixelCount = width * Math.ceil(height / 5);
  const weightedSum = new Uint8Array(
    buffer,
    0,
    pixelCount * channelCount,
  ).reduce(
    (sum, byte, index) =>
      sum +
      byte * (CHANNEL_WEIGHTS[pixelFormat.charAt(index % channelCount)] ?? 0),
    0,
  );
  return weightedSum / pixelCount / 255;
}

export const imageAnalyzer: ImageAnalyzer = {
  async measureTopLuminance(uri) {
    const image = await Images.loadFromFileAsync(toPath(uri));
    const sample = await image.resizeAsync(SAMPLE_WIDTH, SAMPLE_HEIGHT);
    return calculateTopLuminance(await sample.toRawPixelDataAsync());
  },
};
