export type NfcAvailability = 'available' | 'disabled' | 'unavailable';

export type NfcErrorCode =
  'cancelled' | 'timeout' | 'tagLost' | 'notWritable' | 'tooSmall' | 'failed';

export class NfcError extends Error {
  constructor(readonly code: NfcErrorCode) {
    super(`NFC operation failed with code ${code}`);
  }
}

export interface NfcTag {
  /** Upper-case hexadecimal. */
  uid: string;
  /** The values of the tag's URI records, in order. */
  uris: string[];
  /** Replaces the tag's content with URI records. Valid only inside `withTag`'s handler. */
  writeUris(uris: string[]): Promise<void>;
}

export interface Nfc {
  getAvailability(): Promise<NfcAvailability>;
  /**
   * Waits for a tag, runs `handleTag` while it is connected, and ends the
   * session. `prompt` is the text of the iOS system sheet. Rejects with NfcError.
   */
  withTag<Result>(
    prompt: string,
    handleTag: (tag: NfcTag) => Promise<Result>,
  ): Promise<Result>;
  /** Makes a waiting `withTag` reject with code `cancelled`. */
  cancelSession(): Promise<void>;
  openSettings(): Promise<void>;
}
