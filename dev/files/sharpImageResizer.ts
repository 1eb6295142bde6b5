import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';

import type { ImageResizer } from '@data/files/ImageResizer';

import type { NodeFileStore } from './nodeFileStore';

export function createSharpImageResizer(files: NodeFileStore): ImageResizer {
  return {
    async resizeImage(sourceUri, { maxEdge, quality }) {
      const outputPath = await files.createTemporaryPath('resized.jpg');
      await sharp(fileURLToPath(sourceUri))
        .autoOrient()
        .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: Math.round(quality * 100) })
        .toFile(outputPath);
      return pathToFileURL(outputPath).href;
    },
  };
}
