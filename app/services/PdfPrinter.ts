import type { PrintDocument } from '@data/documents/PrintDocument';

export interface PdfPrinter {
  /** Writes a temporary PDF named `fileName` and returns its URI. */
  createPdf(document: PrintDocument, fileName: string): Promise<string>;
}
