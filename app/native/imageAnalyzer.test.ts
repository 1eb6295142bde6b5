import { Images } from 'react-native-nitro-image';

import { imageAnalyzer } from './imageAnalyzer';

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

/** A 1 by 5 image whose other four rows are white. */
function mockImage(pixelFormat: string, topPixel: number[]): void {
  const bytes = new Uint8Array(topPixel.length * 5).fill(255);
  bytes.set(topPixel);
  const pixels = { buffer: bytes.buffer, width: 1, height: 5, pixelFormat };
  (Images.loadFromFileAsync as jest.Mock).mockResolvedValue({
    resizeAsync: async () => ({ toRawPixelDataAsync: async () => pixels }),
  });
}

test.each([
  ['RGBA', [0, 0, 0, 255], 0],
  ['RGBA', [255, 0, 0, 255], 0.2126],
  ['BGRA', [255, 0, 0, 255], 0.0722],
  ['XRGB', [255, 0, 255, 0], 0.7152],
  ['RGB', [255, 255, 255], 1],
])(
  'a top fifth of %s %p has luminance %p',
  async (pixelFormat, topPixel, expected) => {
    mockImage(pixelFormat, topPixel);

    expect(
      await imageAnalyzer.measureTopLuminance('file:///a.jpg'),
    ).toBeCloseTo(expected, 4);
  },
);

test('rejects an unknown pixel format', async () => {
  mockImage('unknown', [0, 0, 0, 0]);

  await expect(
    imageAnalyzer.measureTopLuminance('file:///a.jpg'),
  ).rejects.toThrow('pixelFormat');
});
