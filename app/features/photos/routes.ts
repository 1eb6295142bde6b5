import type { SourceFile } from '@data/files/FileStore';

export type PhotosRoutes = {
  Camera: { maxCount: number };
};

export type PhotosResults = {
  Camera: SourceFile[];
};
