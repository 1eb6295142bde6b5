import type { ImageResizer } from '@data/files/ImageResizer';

import { readBlob } from './readBlob';

/** Drawing to a canvas applies the EXIF orientation and drops all metadata. */
export const canvasImageResizer: ImageResizer = {
  async resizeImage(sourceUri, { maxEdge, quality }) {
    const bitmap = await createImageBitmap(await readBlob(sourceUri));
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.max(1, Math.round(bitmap.width * scale)),
      Math.max(1, Math.round(bitmap.height * scale)),
    );
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error('OffscreenCanvas has no 2d context');
    }
    // JPEG has no alpha channel: transparent pixels would turn black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
    return URL.createObjectURL(
      await canvas.convertToBlob({ type: 'image/jpeg', quality }),
    );
  },
};
