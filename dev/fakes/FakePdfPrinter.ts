import type { PdfPrinter } from '@app/services/PdfPrinter';
import type { PrintDocument } from '@data/documents/PrintDocument';

/** Records the documents and writes no file. */
export class FakePdfPrinter implements PdfPrinter {
  readonly documents: PrintDocument[] = [];

  async createPdf(document: PrintDocument, fileName: string): Promise<string> {
    this.documents.push(document);
    return `file:///${encodeURIComponent(fileName)}`;
  }
}
