import type { Sharing } from '@app/services/Device';
import type { DocumentPicker, PhotoLibrary } from '@app/services/Pickers';
import type { SourceFile } from '@data/files/FileStore';

/** Returns `selection` once; after that, the user cancels. */
export class FakePicker implements PhotoLibrary, DocumentPicker {
  selection: SourceFile[] = [];

  async pickPhotos(maxCount: number): Promise<SourceFile[]> {
    return this.selection.splice(0).slice(0, maxCount);
  }

  async pickDocuments(): Promise<SourceFile[]> {
    return this.selection.splice(0);
  }
}

type SharedFile = Parameters<Sharing['shareFile']>[0];

export class FakeSharing implements Sharing {
  /** Whether the user dismisses the share sheet. */
  isDismissed = false;
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<boolean> {
    this.sharedFiles.push(file);
    return !this.isDismissed;
  }
}
