export interface ResizeOptions {
  /** The longest edge in pixels. A smaller image is not enlarged. */
  maxEdge: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without EXIF data to a temporary file and returns
   * its URI. Rejects with StorageFullError when the disk is full, and with any
   * other error when the source is not a readable image.
   */
  resizeImage(sourceUri: string, options: ResizeOptions): Promise<string>;
}
