import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoLibrary } from '@app/services/Pickers';

import { moveToTemporary, toPath } from './paths';
import { withStorageErrors } from './storageErrors';

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    const assets = await withStorageErrors(async () => {
      const response = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
      });
      if (response.errorCode) {
        throw new Error(
          `Photo picker failed with code ${response.errorCode}: ${response.errorMessage}`,
        );
      }
      return response.assets ?? [];
    });
    return Promise.all(
      // Android's picker enforces selectionLimit only from version 13.
      assets.slice(0, maxCount).map(({ uri, fileName }) => {
        if (!uri) {
          throw new Error(`Photo picker returned no uri for ${fileName}`);
        }
        return moveToTemporary(toPath(uri), fileName ?? 'Photo');
      }),
    );
  },
};
