import NfcManager, {
  Ndef,
  NdefStatus,
  NfcError as LibraryError,
  NfcTech,
} from 'react-native-nfc-manager';

import { setPlatform } from '@test/native/platform';

import { createNfc } from './nfc';

// The NDEF codec and the error classes stay real.
jest.mock('react-native-nfc-manager/dist/src/NativeNfcManager', () => ({
  NfcManagerEmitter: { addListener: jest.fn() },
}));

const THING_URI = 'holdall://thing/0b6f1c1e-6f0a-4c53-9d55-3f1f6d2b7a10';
const LINK_URI = THING_URI.replace('holdall://', 'https://holdall.example/');

const requestTechnology = jest.spyOn(NfcManager, 'requestTechnology');
const cancelRequest = jest.spyOn(NfcManager, 'cancelTechnologyRequest');
const getTag = jest.spyOn(NfcManager, 'getTag');
const getNdefStatus = jest.spyOn(NfcManager.ndefHandler, 'getNdefStatus');
const writeNdefMessage = jest.spyOn(NfcManager.ndefHandler, 'writeNdefMessage');
const showIosError = jest.spyOn(NfcManager, 'invalidateSessionWithErrorIOS');

function readTag() {
  return createNfc().withTag('Hold near the tag', async tag => tag);
}

function writeTag(uris = [THING_URI]) {
  return createNfc().withTag('Hold near the tag', tag => tag.writeUris(uris));
}

beforeEach(() => {
  setPlatform('ios');
  jest.spyOn(NfcManager, 'start').mockResolvedValue();
  requestTechnology.mockResolvedValue(NfcTech.Ndef);
  cancelRequest.mockResolvedValue();
  getTag.mockResolvedValue({ id: '04a1b2c3d4e5f6' });
  getNdefStatus.mockResolvedValue({
    status: NdefStatus.ReadWrite,
    capacity: 137,
  });
  writeNdefMessage.mockResolvedValue();
  showIosError.mockResolvedValue();
});

test.each([
  [false, false, 'unavailable'],
  [true, false, 'disabled'],
  [true, true, 'available'],
])(
  'supported %p and enabled %p is %s',
  async (isSupported, isEnabled, expected) => {
    jest.spyOn(NfcManager, 'isSupported').mockResolvedValue(isSupported);
    jest.spyOn(NfcManager, 'isEnabled').mockResolvedValue(isEnabled);

    expect(await createNfc().getAvailability()).toBe(expected);
  },
);

test('reads the upper-case UID and only the URI records', async () => {
  getTag.mockResolvedValue({
    id: '04a1b2c3d4e5f6',
    ndefMessage: [
      Ndef.uriRecord(LINK_URI),
      Ndef.textRecord('note'),
      Ndef.uriRecord(THING_URI),
    ],
  });

  expect(await readTag()).toMatchObject({
    uid: '04A1B2C3D4E5F6',
    uris: [LINK_URI, THING_URI],
  });
});

test('writes both links to an NTAG213, in order', async () => {
  await writeTag([LINK_URI, THING_URI]);

  const records = Ndef.decodeMessage(writeNdefMessage.mock.lastCall?.[0] ?? []);
  expect(
    records.map(({ payload }) =>
      Ndef.uri.decodePayload(Uint8Array.from(payload)),
    ),
  ).toEqual([LINK_URI, THING_URI]);
});

test('formats an unformatted tag on Android', async () => {
  setPlatform('android');
  const formatNdef = jest.fn().mockResolvedValue(undefined);
  Object.assign(NfcManager, { ndefFormatableHandlerAndroid: { formatNdef } });
  requestTechnology.mockResolvedValue(NfcTech.NdefFormatable);

  await writeTag();

  expect(formatNdef).toHaveBeenCalledWith(
    Ndef.encodeMessage([Ndef.uriRecord(THING_URI)]),
  );
});

test('uses reader mode on Android', async () => {
  setPlatform('android');

  await readTag();

  expect(requestTechnology).toHaveBeenCalledWith(
    ['Ndef', 'NdefFormatable', 'NfcA'],
    expect.objectContaining({
      isReaderModeEnabled: true,
      readerModeFlags: 0b1111,
    }),
  );
});

test.each([
  [NdefStatus.ReadOnly, 137, 'notWritable'],
  [NdefStatus.NotSupported, 0, 'notWritable'],
  [NdefStatus.ReadWrite, 46, 'tooSmall'],
])(
  'status %i with capacity %i rejects with %s before writing',
  async (status, capacity, code) => {
    getNdefStatus.mockResolvedValue({ status, capacity });

    await expect(writeTag()).rejects.toMatchObject({ code });
    expect(writeNdefMessage).not.toHaveBeenCalled();
  },
);

test.each([
  ['cancelled', new LibraryError.UserCancel()],
  ['timeout', new LibraryError.Timeout()],
  ['tagLost', new LibraryError.TagConnectionLost()],
  ['tagLost', new LibraryError.NfcErrorBase('android.nfc.TagLostException')],
  ['notWritable', new LibraryError.TagNotWritable()],
  ['failed', new LibraryError.SystemBusy()],
])('maps a library error to %s', async (code, error) => {
  writeNdefMessage.mockRejectedValue(error);

  await expect(writeTag()).rejects.toMatchObject({ code });
});

test('a tag that leaves before it connects is lost', async () => {
  requestTechnology.mockResolvedValue(null);

  await expect(readTag()).rejects.toMatchObject({ code: 'tagLost' });
});

test("the handler's own error passes through and ends the session", async () => {
  const error = new Error('lookup failed');

  await expect(
    createNfc().withTag('', () => Promise.reject(error)),
  ).rejects.toBe(error);

  expect(showIosError).toHaveBeenCalled();
  expect(cancelRequest).toHaveBeenCalled();
});

test('cancelling before the session opens rejects without opening it', async () => {
  const nfc = createNfc();
  const result = nfc.withTag('', async tag => tag);

  await nfc.cancelSession();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(requestTechnology).not.toHaveBeenCalled();
});
