import type { SourceFile } from '@data/files/FileStore';

import type { OutgoingFile } from './Device';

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
  /** Copies `file` to a location that the user picks. Resolves with false when the user cancels. */
  saveDocument(file: OutgoingFile): Promise<boolean>;
}
