import { Keyboard } from 'react-native';

import { type Action, useAction } from '@app/hooks/useAction';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/useServices';
import type { PrintDocument } from '@data/documents/PrintDocument';

/** Prints the result of `buildDocument`, unless it is null, and opens the PDF. */
export function useCreatePdf(
  buildDocument: () => Promise<PrintDocument | null>,
): Action<[]> {
  const navigation = useAppNavigation();
  const { files, pdfPrinter } = useServices();

  return useAction(async () => {
    Keyboard.dismiss();
    const document = await buildDocument();
    if (!document) {
      return;
    }
    const fileName = `${document.title}.pdf`;
    const uri = await pdfPrinter.createPdf(document, fileName);
    if (navigation.isFocused()) {
      navigation.navigate('DocumentPreview', { uri, fileName });
    } else {
      await files.removeTemporaryFile(uri);
    }
  }, 'Couldn’t create the PDF');
}
