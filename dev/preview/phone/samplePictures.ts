import type { SourceFile } from '@data/files/FileStore';
import type { CameraScene } from '@dev/fakes/FakeCamera';
import { readBlob } from '@web/files/readBlob';

const URLS_BY_PATH = import.meta.glob<string>('../../sample/pictures/*.jpg', {
  eager: true,
  import: 'default',
});

async function copyToTemporaryFile(
  url: string,
  fileName: string,
): Promise<SourceFile> {
  const blob = await readBlob(url);
  return { uri: URL.createObjectURL(blob), fileName, bytes: blob.size };
}

export function getSamplePicture(fileName: string): Promise<SourceFile> {
  return copyToTemporaryFile(
    URLS_BY_PATH[`../../sample/pictures/${fileName}`] ?? '',
    fileName,
  );
}

/** Points the camera at the next sample picture after each photo. */
export function createCameraScene(): CameraScene {
  const urls = Object.values(URLS_BY_PATH);
  let photoCount = 0;
  function getPreviewUri(): string {
    return urls[photoCount % urls.length] ?? '';
  }
  return {
    getPreviewUri,
    takePhoto() {
      const url = getPreviewUri();
      photoCount += 1;
      return copyToTemporaryFile(url, `photo-${photoCount}.jpg`);
    },
  };
}
