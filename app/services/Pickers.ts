import type { SourceFile } from '@data/files/FileStore';

export interface PhotoLibrary {
  /** Resolves with temporary copies; with none when the user cancels. */
  pickPhotos(maxCount: number): Promise<SourceFile[]>;
}

export type DocumentType = 'pdf' | 'zip' | 'csv';

export interface DocumentPicker {
  /** Resolves with temporary copies; with none when the user cancels. */
  pickDocuments(options: {
    type: DocumentType;
    allowMultiple: boolean;
  }): Promise<SourceFile[]>;
}
