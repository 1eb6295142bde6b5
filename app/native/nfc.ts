import { Platform } from 'react-native';
import { Mutex } from 'async-mutex';
import NfcManager, { NfcAdapter, NfcTech } from 'react-native-nfc-manager';

import { type Nfc, NfcError, type NfcTag } from '@app/services/Nfc';

import { readConnectedTag, throwNfcError } from './nfcTag';

/** NfcA comes last, so that a tag without NDEF support still yields its UID. */
const ANDROID_TECHNOLOGIES = [
  NfcTech.Ndef,
  NfcTech.NdefFormatable,
  NfcTech.NfcA,
];

/** Each flag is one bit, so their sum is the mask. */
const ANDROID_READER_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A +
  NfcAdapter.FLAG_READER_NFC_B +
  NfcAdapter.FLAG_READER_NFC_F +
  NfcAdapter.FLAG_READER_NFC_V;

async function waitForTag(prompt: string): Promise<NfcTag> {
  const technology = await NfcManager.requestTechnology(
    Platform.OS === 'ios' ? [NfcTech.Ndef] : ANDROID_TECHNOLOGIES,
    {
      alertMessage: prompt,
      // Outside reader mode, Android also delivers the tag's URI as an app link.
      isReaderModeEnabled: true,
      readerModeFlags: ANDROID_READER_FLAGS,
    },
  ).catch(throwNfcError);
  if (!technology) {
    throw new NfcError('tagLost');
  }
  return readConnectedTag(technology);
}

/** Without this, the iOS sheet closes with a check mark after a failure. */
async function showFailureOnIos(): Promise<void> {
  if (Platform.OS === 'ios') {
    // Rejects when the user or the system has already ended the session.
    await NfcManager.invalidateSessionWithErrorIOS(
      'Couldn’t use this tag',
    ).catch(() => undefined);
  }
}

export function createNfc(): Nfc {
  // Android needs a second to end a session, and cannot start another meanwhile.
  const sessionMutex = new Mutex();
  let cancelCount = 0;

  return {
    async getAvailability() {
      if (!(await NfcManager.isSupported())) {
        return 'unavailable';
      }
      return (await NfcManager.isEnabled()) ? 'available' : 'disabled';
    },

    async withTag(prompt, handleTag) {
      const initialCancelCount = cancelCount;
      const releaseSession = await sessionMutex.acquire();
      try {
        await NfcManager.start().catch(throwNfcError);
        if (cancelCount !== initialCancelCount) {
          throw new NfcError('cancelled');
        }
        return await handleTag(await waitForTag(prompt));
      } catch (error) {
        await showFailureOnIos();
        throw error;
      } finally {
        void NfcManager.cancelTechnologyRequest().finally(releaseSession);
      }
    },

    async cancelSession() {
      cancelCount += 1;
      if (sessionMutex.isLocked()) {
        await NfcManager.cancelTechnologyRequest();
      }
    },

    async openSettings() {
      // iOS has no NFC switch, so getAvailability never returns `disabled` there.
      await NfcManager.goToNfcSetting();
    },
  };
}
