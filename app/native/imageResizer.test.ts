import Resizer from '@bam.tech/react-native-image-resizer';

import { StorageFullError } from '@data/errors';
import { writeCacheFile } from '@test/native/reactNativeFs';

import { imageResizer } from './imageResizer';
import { TEMPORARY_DIRECTORY } from './paths';

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

const createResizedImage = Resizer.createResizedImage as jest.Mock;
const OPTIONS = { maxEdge: 2048, quality: 0.8 };

test('writes a temporary JPEG at quality 80, without EXIF data or upscaling', async () => {
  createResizedImage.mockResolvedValue({
    path: await writeCacheFile('out.jpg', 'jpeg'),
    name: 'out.jpg',
  });

  const uri = await imageResizer.resizeImage('file:///in.heic', OPTIONS);

  expect(uri).toContain(TEMPORARY_DIRECTORY);
  expect(createResizedImage).toHaveBeenCalledWith(
    'file:///in.heic',
    2048,
    2048,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('a full disk rejects with StorageFullError', async () => {
  createResizedImage.mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(
    imageResizer.resizeImage('file:///in.jpg', OPTIONS),
  ).rejects.toBeInstanceOf(StorageFullError);
});

test('an unreadable image keeps its own error', async () => {
  createResizedImage.mockRejectedValue(
    new Error('Unable to load source image'),
  );

  await expect(
    imageResizer.resizeImage('file:///in.jpg', OPTIONS),
  ).rejects.toThrow('Unable to load');
});
