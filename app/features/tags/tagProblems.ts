import { NfcError, type NfcErrorCode } from '@app/services/Nfc';
import { getErrorMessage } from '@data/errors';

export type TagProblemCode = NfcErrorCode | 'unavailable' | 'disabled';

export interface TagProblem {
  code: TagProblemCode;
  title: string;
  advice: string;
}

const TEXTS: Record<TagProblemCode, [title: string, advice: string]> = {
  unavailable: [
    'NFC not available on this device',
    'A printed QR label does the same job.',
  ],
  disabled: ['NFC is switched off', 'Turn it on in Settings, then come back.'],
  cancelled: [
    'Stopped looking for a tag',
    'Try again when you have the tag at hand.',
  ],
  timeout: [
    'No tag found',
    'Hold the tag flat against the top or the back of your phone.',
  ],
  tagLost: [
    'The tag moved away too soon',
    'Keep it still until you feel a tap.',
  ],
  notWritable: [
    'Tag is not writable',
    'It is locked, or not a type that holds links. Use another tag.',
  ],
  tooSmall: [
    'This tag is too small for the link',
    'Use an NTAG213 or a larger tag.',
  ],
  failed: ['Couldn’t use the tag', 'Move it away, then try again.'],
};

export function createTagProblem(code: TagProblemCode): TagProblem {
  const [title, advice] = TEXTS[code];
  return { code, title, advice };
}

export function describeTagError(error: unknown): TagProblem {
  return error instanceof NfcError
    ? createTagProblem(error.code)
    : { ...createTagProblem('failed'), advice: getErrorMessage(error) };
}
