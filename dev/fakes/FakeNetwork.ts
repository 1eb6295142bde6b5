import type { Network } from '@app/services/Device';

import { Emitter } from './Emitter';

export class FakeNetwork implements Network {
  isConnected = true;
  private readonly changes = new Emitter<boolean>();

  subscribe(listener: (isConnected: boolean) => void): () => void {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}
