import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '@app/services/Device';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playFeedback(feedback) {
    trigger(FEEDBACK_TYPES[feedback], { ignoreAndroidSystemSettings: false });
  },
};
