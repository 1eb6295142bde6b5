import {
  type Nfc,
  type NfcAvailability,
  NfcError,
  type NfcErrorCode,
  type NfcTag,
} from '@app/services/Nfc';

import type { FakeLinks } from './FakeLinks';

export interface FakeTag {
  uid: string;
  uris: string[];
  /** The error that a write to this tag fails with. */
  writeError?: NfcErrorCode;
}

interface Session {
  resolve(tag: FakeTag): void;
  reject(error: NfcError): void;
}

export class FakeNfc implements Nfc {
  availability: NfcAvailability = 'available';
  private session: Session | null = null;

  constructor(private readonly links: FakeLinks) {}

  get isWaiting(): boolean {
    return this.session !== null;
  }

  async getAvailability(): Promise<NfcAvailability> {
    return this.availability;
  }

  async withTag<Result>(
    _prompt: string,
    handleTag: (tag: NfcTag) => Promise<Result>,
  ): Promise<Result> {
    if (this.session) {
      throw new NfcError('failed');
    }
    const tag = await new Promise<FakeTag>((resolve, reject) => {
      this.session = { resolve, reject };
    });
    return handleTag({
      uid: tag.uid,
      uris: tag.uris,
      async writeUris(uris) {
        if (tag.writeError) {
          throw new NfcError(tag.writeError);
        }
        tag.uris = uris;
      },
    });
  }

  async cancelSession(): Promise<void> {
    this.failSession('cancelled');
  }

  openSettings(): Promise<void> {
    return this.links.openUrl('nfc-settings:');
  }

  /**
   * Holds a tag to the phone; a write changes `tag.uris`. Without a waiting
   * session, the system opens the tag's first URI if it is a Holdall link.
   */
  presentTag(tag: FakeTag): void {
    const { session } = this;
    const [uri] = tag.uris;
    this.session = null;
    if (session) {
      session.resolve(tag);
    } else if (uri?.includes('/thing/')) {
      this.links.receiveUrl(uri);
    }
  }

  /** Ends the waiting session with an error. */
  failSession(code: NfcErrorCode): void {
    this.session?.reject(new NfcError(code));
    this.session = null;
  }
}
