import { Mutex } from 'async-mutex';
import {
  generatePDF,
  type PDFOptions,
  type PDFResult,
} from 'react-native-html-to-pdf';

import type { PdfPrinter } from '@app/services/PdfPrinter';
import { PAPERS } from '@data/documents/paper';
import { renderHtml } from '@data/documents/PrintDocument';

import { moveToTemporary } from './paths';
import { withStorageErrors } from './storageErrors';

const TIMEOUT_MS = 120_000;

/** A second conversion is rejected on Android, and drops the first one's promise on iOS. */
const mutex = new Mutex();

/** On iOS the library's promise never settles when the web view's process ends. */
function generateWithTimeout(options: PDFOptions): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF timed out after ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    generatePDF(options)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export const pdfPrinter: PdfPrinter = {
  createPdf(document, fileName) {
    const { widthPt, heightPt } = PAPERS[document.paper];
    return mutex.runExclusive(async () => {
      const { filePath } = await withStorageErrors(() =>
        generateWithTimeout({
          html: renderHtml(document),
          width: widthPt,
          height: heightPt,
          // iOS defaults to a margin of 10 points and a beige page.
          padding: 0,
          bgColor: '#FFFFFF',
        }),
      );
      return (await moveToTemporary(filePath, fileName)).uri;
    });
  },
};
