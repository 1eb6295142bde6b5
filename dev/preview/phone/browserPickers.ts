import type { OutgoingFile, Sharing } from '@app/services/Device';
import type { DocumentPicker, PhotoLibrary } from '@app/services/Pickers';
import type { SourceFile } from '@data/files/FileStore';
import { saveFile } from '@web/files/saveFile';

function chooseFiles(
  accept: string,
  allowMultiple: boolean,
): Promise<SourceFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.multiple = allowMultiple;
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map(file => ({
          uri: URL.createObjectURL(file),
          fileName: file.name,
          bytes: file.size,
        })),
      );
    input.click();
  });
}

async function downloadFile({ uri, fileName }: OutgoingFile): Promise<boolean> {
  saveFile(uri, fileName);
  return true;
}

export const photoLibrary: PhotoLibrary = {
  pickPhotos: async maxCount =>
    (await chooseFiles('image/*', maxCount > 1)).slice(0, maxCount),
};

export const documentPicker: DocumentPicker = {
  pickDocuments: ({ type, allowMultiple }) =>
    chooseFiles(`.${type}`, allowMultiple),
  saveDocument: downloadFile,
};

export const sharing: Sharing = { shareFile: downloadFile };
