import NfcManager, {
  Ndef,
  NdefStatus,
  NfcError as LibraryError,
  NfcTech,
} from 'react-native-nfc-manager';

import { NfcError, type NfcErrorCode, type NfcTag } from '@app/services/Nfc';

const ERROR_CODES: [typeof LibraryError.NfcErrorBase, NfcErrorCode][] = [
  [LibraryError.UserCancel, 'cancelled'],
  [LibraryError.Timeout, 'timeout'],
  [LibraryError.TagConnectionLost, 'tagLost'],
  [LibraryError.TagNotConnected, 'tagLost'],
  [LibraryError.RetryExceeded, 'tagLost'],
  [LibraryError.TagNotWritable, 'notWritable'],
  [LibraryError.TagSizeTooSmall, 'tooSmall'],
];

/** Android reports only the text of the Java exception. */
const ANDROID_TAG_LOST_PATTERN = /TagLostException|IOException|out of date/;

export function throwNfcError(error: Error): never {
  const match = ERROR_CODES.find(([errorClass]) => error instanceof errorClass);
  if (match) {
    throw new NfcError(match[1]);
  }
  throw new NfcError(
    ANDROID_TAG_LOST_PATTERN.test(error.message) ? 'tagLost' : 'failed',
  );
}

async function writeUris(technology: NfcTech, uris: string[]): Promise<void> {
  const message = Ndef.encodeMessage(uris.map(uri => Ndef.uriRecord(uri)));
  if (technology === NfcTech.NdefFormatable) {
    await NfcManager.ndefFormatableHandlerAndroid
      .formatNdef(message)
      .catch(throwNfcError);
    return;
  }
  const { status, capacity } = await NfcManager.ndefHandler
    .getNdefStatus()
    .catch(throwNfcError);
  if (status !== NdefStatus.ReadWrite) {
    throw new NfcError('notWritable');
  }
  if (message.length > capacity) {
    throw new NfcError('tooSmall');
  }
  await NfcManager.ndefHandler.writeNdefMessage(message).catch(throwNfcError);
}

/** Reads the tag that the open session has connected to with `technology`. */
export async function readConnectedTag(technology: NfcTech): Promise<NfcTag> {
  const tag = await NfcManager.getTag().catch(throwNfcError);
  if (!tag?.id) {
    throw new NfcError('tagLost');
  }
  return {
    uid: tag.id.toUpperCase(),
    uris: (tag.ndefMessage ?? [])
      .filter(record => Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI))
      .map(record => Ndef.uri.decodePayload(Uint8Array.from(record.payload))),
    writeUris: uris => writeUris(technology, uris),
  };
}
