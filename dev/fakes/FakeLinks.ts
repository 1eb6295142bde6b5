import type { Links } from '@app/services/Links';

import { Emitter } from './Emitter';

export class FakeLinks implements Links {
  /** The URL that launched the app. */
  initialUrl: string | null = null;
  /** The URLs that the app opened; the system settings are `app-settings:`. */
  readonly openedUrls: string[] = [];
  readonly outgoingUrls = new Emitter<string>();
  private readonly incomingUrls = new Emitter<string>();

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribe(listener: (url: string) => void): () => void {
    return this.incomingUrls.subscribe(listener);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.outgoingUrls.emit(url);
  }

  openAppSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }

  /** Delivers a URL to the running app. */
  receiveUrl(url: string): void {
    this.incomingUrls.emit(url);
  }
}
