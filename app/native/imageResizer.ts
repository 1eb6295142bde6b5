import Resizer from '@bam.tech/react-native-image-resizer';

import type { ImageResizer } from '@data/files/ImageResizer';

import { moveToTemporary } from './paths';
import { withStorageErrors } from './storageErrors';

const EXTRA_ROTATION = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEPS_EXIF = false;

export const imageResizer: ImageResizer = {
  async resizeImage(sourceUri, { maxEdge, quality }) {
    const image = await withStorageErrors(() =>
      Resizer.createResizedImage(
        sourceUri,
        maxEdge,
        maxEdge,
        'JPEG',
        Math.round(quality * 100),
        EXTRA_ROTATION,
        DEFAULT_OUTPUT_DIRECTORY,
        KEEPS_EXIF,
        { mode: 'contain', onlyScaleDown: true },
      ),
    );
    return (await moveToTemporary(image.path, image.name)).uri;
  },
};
