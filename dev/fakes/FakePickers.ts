import type { OutgoingFile, Sharing } from '@app/services/Device';
import type { DocumentPicker, PhotoLibrary } from '@app/services/Pickers';
import type { SourceFile } from '@data/files/FileStore';

/** Returns `selection` once; after that, the user cancels. */
export class FakePicker implements PhotoLibrary, DocumentPicker {
  selection: SourceFile[] = [];
  /** Whether the user cancels the picker of `saveDocument`. */
  isSaveCancelled = false;
  readonly savedFiles: OutgoingFile[] = [];

  async pickPhotos(maxCount: number): Promise<SourceFile[]> {
    return this.selection.splice(0).slice(0, maxCount);
  }

  async pickDocuments(): Promise<SourceFile[]> {
    return this.selection.splice(0);
  }

  async saveDocument(file: OutgoingFile): Promise<boolean> {
    if (!this.isSaveCancelled) {
      this.savedFiles.push(file);
    }
    return !this.isSaveCancelled;
  }
}

export class FakeSharing implements Sharing {
  /** Whether the user dismisses the share sheet. */
  isDismissed = false;
  readonly sharedFiles: OutgoingFile[] = [];

  async shareFile(file: OutgoingFile): Promise<boolean> {
    this.sharedFiles.push(file);
    return !this.isDismissed;
  }
}
