import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '@app/services/Pickers';
import type { SourceFile } from '@data/files/FileStore';

import { moveToTemporary, toPath, toSafeFileName } from './paths';
import { withStorageErrors } from './storageErrors';

/** A picked URI belongs to another app, and access to it expires. */
async function copyDocument({
  uri,
  name,
}: DocumentPickerResponse): Promise<SourceFile> {
  const fileName = name ?? 'Document';
  const localUri = await withStorageErrors(async () => {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: toSafeFileName(fileName) }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying ${fileName} failed: ${copy.copyError}`);
    }
    return copy.localUri;
  });
  return moveToTemporary(toPath(localUri), fileName);
}

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

export const documentPicker: DocumentPicker = {
  async pickDocuments({ type, allowMultiple }) {
    try {
      const documents = await pick({
        type: types[type],
        allowMultiSelection: allowMultiple,
      });
      return await Promise.all(documents.map(copyDocument));
    } catch (error) {
      if (isCancellation(error)) {
        return [];
      }
      throw error;
    }
  },

  saveDocument: ({ uri, fileName, mime }) =>
    withStorageErrors(async () => {
      try {
        const [document] = await saveDocuments({
          sourceUris: [uri],
          fileName: toSafeFileName(fileName),
          mimeType: mime,
          copy: true,
        });
        // Android resolves when it cannot open a stream or copies no bytes.
        if (document.error) {
          throw new Error(`Saving ${fileName} failed: ${document.error}`);
        }
        return true;
      } catch (error) {
        if (isCancellation(error)) {
          return false;
        }
        throw error;
      }
    }),
};
