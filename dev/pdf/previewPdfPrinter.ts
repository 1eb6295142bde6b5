import type { PdfPrinter } from '@app/services/PdfPrinter';
import { renderHtml } from '@data/documents/PrintDocument';

import { PRINT_ROUTE } from './printRoute.mts';

export const previewPdfPrinter: PdfPrinter = {
  async createPdf(document) {
    const response = await fetch(PRINT_ROUTE, {
      method: 'POST',
      headers: { 'Content-Type': 'text/html' },
      body: renderHtml(document),
    });
    if (!response.ok) {
      throw new Error(
        `POST ${PRINT_ROUTE} answered ${response.status}. It needs Chromium on PATH or in CHROMIUM_PATH.`,
      );
    }
    return URL.createObjectURL(await response.blob());
  },
};
