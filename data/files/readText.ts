import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

import type { FileStore } from './FileStore';

/** Returns a file's text, or null when its bytes are not valid UTF-8. */
export async function readText(
  files: FileStore,
  uri: string,
): Promise<string | null> {
  const bytes = fromBase64(await files.readBase64(uri));
  try {
    return utf8toString(bytes);
  } catch {
    return null;
  }
}
