import type { Camera, CameraAccess } from '@app/services/Camera';
import type { SourceFile } from '@data/files/FileStore';

import { Emitter } from './Emitter';

/** What the camera points at. */
export interface CameraScene {
  getPreviewUri(): string;
  takePhoto(): Promise<SourceFile>;
}

export class FakeCamera implements Camera {
  access: CameraAccess = 'granted';
  readonly codes = new Emitter<string>();

  constructor(public scene: CameraScene) {}

  async requestAccess(): Promise<CameraAccess> {
    return this.access;
  }

  /** Holds a QR code in front of an active code scanner. */
  showCode(text: string): void {
    this.codes.emit(text);
  }
}
