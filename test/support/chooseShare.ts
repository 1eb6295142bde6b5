import { Platform } from 'react-native';

import { pressControl } from './renderApp';

/** Answers Android's "Save or share?". iOS opens the share sheet without asking. */
export async function chooseShare(): Promise<void> {
  if (Platform.OS === 'android') {
    await pressControl('Share');
  }
}
