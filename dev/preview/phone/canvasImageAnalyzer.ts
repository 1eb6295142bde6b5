import type { ImageAnalyzer } from '@app/services/Device';
import { readBlob } from '@web/files/readBlob';

export const canvasImageAnalyzer: ImageAnalyzer = {
  async measureTopLuminance(uri) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const context = new OffscreenCanvas(1, 1).getContext(
      '2d',
    ) as OffscreenCanvasRenderingContext2D;
    context.filter = 'grayscale(1)';
    context.imageSmoothingQuality = 'high';
    context.drawImage(
      bitmap,
      0,
      0,
      bitmap.width,
      bitmap.height / 5,
      0,
      0,
      1,
      1,
    );
    const [gray = 0] = context.getImageData(0, 0, 1, 1).data;
    return gray / 255;
  },
};
